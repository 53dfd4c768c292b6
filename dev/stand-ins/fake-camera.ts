import { useEffect } from 'react';
import type { ScannedCode } from '@/services/code-reader';
import type { CodeCameraProps } from '@/services/views';

/** A camera that sees the codes that a test or the panel shows it. */
export class FakeCamera {
  private activeProps?: CodeCameraProps;

  CodeCamera = (props: CodeCameraProps): null => {
    useMountedProps(
      props,
      mountedProps =>
        (this.activeProps = mountedProps?.isActive ? mountedProps : undefined),
    );
    return null;
  };

  get isActive(): boolean {
    return !!this.activeProps;
  }

  showCode(text: string, format: ScannedCode['format'] = 'qr-code'): void {
    this.activeProps?.onScan({ text, format });
  }
}

function useMountedProps(
  props: CodeCameraProps,
  onChange: (props?: CodeCameraProps) => void,
): void {
  useEffect(() => {
    onChange(props);
    return () => onChange();
  });
}
