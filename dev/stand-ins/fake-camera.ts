import { useEffect } from 'react';
import type { ScannedCode } from '@/services/code-reader';
import type { CodeCameraProps, NativeViews } from '@/services/views';

function createCameraView(
  onChange: (props?: CodeCameraProps) => void,
): NativeViews['CodeCamera'] {
  return function CodeCamera(props) {
    useEffect(() => {
      onChange(props);
      return () => onChange();
    });
    return null;
  };
}

/** A camera that sees the codes that a test or the panel shows it. */
export class FakeCamera {
  private activeProps?: CodeCameraProps;

  readonly CodeCamera = createCameraView(
    props => (this.activeProps = props?.isActive ? props : undefined),
  );

  get isActive(): boolean {
    return !!this.activeProps;
  }

  showCode(text: string, format: ScannedCode['format'] = 'qr-code'): void {
    this.activeProps?.onScan({ text, format });
  }
}
