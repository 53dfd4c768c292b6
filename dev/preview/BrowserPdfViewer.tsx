/** @jsxImportSource react */
import React from 'react';
import type { PdfViewerProps } from '@/services/views';

const FRAME_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
} as const;

export function BrowserPdfViewer({ file }: PdfViewerProps): React.JSX.Element {
  return (
    <iframe
      title={file.name}
      src={`${file.uri}#toolbar=0`}
      style={FRAME_STYLE}
    />
  );
}
