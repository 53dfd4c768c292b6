import React from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewerProps } from '@/services/views';

export default function PdfViewer({
  file,
  onError,
}: PdfViewerProps): React.JSX.Element {
  return (
    <Pdf
      source={{ uri: file.uri }}
      trustAllCerts={false}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
