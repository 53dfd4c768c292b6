import { useIsFocused } from '@react-navigation/native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import ImageIcon from 'lucide-react-native/icons/image';
import React, { Suspense, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useShowError, useShowToast } from '@/components/Toast';
import { PermissionDeniedState } from '@/permissions/PermissionExplanation';
import { usePermission } from '@/permissions/use-permission';
import type { ScannedCode } from '@/services/code-reader';
import { useServices } from '@/services/services-context';
import { useIsForeground } from '@/services/use-is-foreground';
import { getMiniAppColor, useCurrentMiniApp } from '../catalog/catalog-context';
import { useTranslate } from './locales';

interface CodeScannerProps {
  isPaused?: boolean;
  /** Called for each frame that shows a code, so the same code arrives many times. */
  onScan(code: ScannedCode): void;
}

/** A viewfinder that fills its parent, with the permission flow, the torch and scanning from a photo. */
export function CodeScanner({
  isPaused = false,
  onScan,
}: CodeScannerProps): React.JSX.Element {
  const t = useTranslate();
  const { views, filePicker, fileSystem, codeReader } = useServices();
  const color = getMiniAppColor(useCurrentMiniApp());
  const showToast = useShowToast();
  const showError = useShowError();
  const isFocused = useIsFocused();
  const isActive = useIsForeground() && isFocused && !isPaused;
  const { status, requestPermission } = usePermission('camera');
  const [isTorchOn, setIsTorchOn] = useState(false);

  useEffect(() => {
    if (status === 'undetermined') {
      requestPermission();
    }
  }, [status, requestPermission]);

  const scanPhoto = async (): Promise<void> => {
    const photo = await filePicker.pickPhoto();
    if (photo) {
      // The photo may show a secret, so its copy is removed at once.
      const [code] = await codeReader
        .readCodes(photo)
        .finally(() => fileSystem.deleteTemporaryFile(photo));
      return code ? onScan(code) : showToast({ message: t('noCode') });
    }
  };
  const photoAction = {
    label: t('fromPhoto'),
    onPress: () => scanPhoto().catch(showError),
  };

  if (status === 'denied' || status === 'unavailable') {
    return (
      <PermissionDeniedState
        name="camera"
        status={status}
        color={color}
        message={t('permission')}
      >
        <Button variant="plain" {...photoAction} />
      </PermissionDeniedState>
    );
  }
  return (
    <View className="grow gap-3">
      <View className="min-h-[300px] grow items-center justify-center gap-5 overflow-hidden rounded-3xl bg-black">
        <Suspense>
          {status === 'granted' && (
            <views.CodeCamera
              isActive={isActive}
              isTorchOn={isTorchOn && isActive}
              onScan={onScan}
              onError={showError}
            />
          )}
        </Suspense>
        <View className="h-[210px] w-[210px] rounded-3xl border-[3px] border-white" />
        <View className="rounded-full bg-black/60 px-4 py-2">
          <Text variant="label" tone="white">
            {t('hint')}
          </Text>
        </View>
        <View className="absolute right-3 top-3 rounded-full bg-black/60">
          <IconButton
            icon={isTorchOn ? FlashlightOff : Flashlight}
            tone="white"
            label={t(isTorchOn ? 'torchOff' : 'torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
      <Button variant="secondary" icon={ImageIcon} {...photoAction} />
    </View>
  );
}
