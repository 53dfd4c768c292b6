import React from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import type { CodeCameraProps } from '@/services/views';
import { BARCODE_FORMATS, toScannedCodes } from './code-reader';

export default function CodeCamera({
  isActive,
  isTorchOn,
  onScan,
  onError,
}: CodeCameraProps): React.JSX.Element | null {
  const device = useCameraDevice('back');
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes =>
      toScannedCodes(barcodes).forEach(code => onScan(code)),
    onError,
  });
  // Setting a torch mode throws on a device without a torch.
  const torchMode = device?.hasTorch ? (isTorchOn ? 'on' : 'off') : undefined;
  return device ? (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive}
      outputs={[output]}
      torchMode={torchMode}
      onError={onError}
    />
  ) : null;
}
