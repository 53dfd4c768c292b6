import type { LocalFile } from './files';

/** Plays one short clip at a time, in the foreground. */
export interface ClipPlayer {
  play(
    file: LocalFile,
    listener: { onProgress(positionSec: number): void; onEnd(): void },
  ): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  stop(): Promise<void>;
}
