/** A file as a loop of QR codes: `SUNDRY1:<id>:<index>:<count>:<Base64>`, over a JSON header, a line feed and the content. */
import { Buffer } from 'buffer';
import range from 'lodash-es/range';
import { encodeUtf8 } from '@/lib/text';
import {
  type FileHeader,
  type FileServices,
  parseFileHeader,
  type ReceivedFile,
  writeVerifiedFile,
} from './file-header';

export const MAX_QR_FILE_BYTES = 30 * 1024;
const FRAME_BYTES = 240;
const FRAME_PATTERN =
  /^SUNDRY1:([\da-f]{8}):(\d{1,3}):(\d{1,3}):([A-Za-z\d+/=]+)$/;

export function encodeFrames(
  header: FileHeader,
  content: Uint8Array,
): string[] {
  const payload = Buffer.concat([
    encodeUtf8(`${JSON.stringify(header)}\n`),
    content,
  ]);
  const frameCount = Math.ceil(payload.length / FRAME_BYTES);
  return range(frameCount).map(index =>
    [
      'SUNDRY1',
      header.sha256.slice(0, 8),
      index,
      frameCount,
      payload.toString(
        'base64',
        index * FRAME_BYTES,
        (index + 1) * FRAME_BYTES,
      ),
    ].join(':'),
  );
}

/** Collects frames in any order. A frame of another file starts over. */
export class FrameCollector {
  private transferId = '';
  private frameCount = 0;
  private readonly frames = new Map<number, Uint8Array>();

  /** From 0 to 1. */
  get progress(): number {
    return this.frames.size / (this.frameCount || 1);
  }

  /** Returns false for text that is not a frame, and for a frame that is already known. */
  addFrame(text: string): boolean {
    const [, id, index, count, base64] = FRAME_PATTERN.exec(text) ?? [];
    if (!id || Number(index) >= Number(count)) {
      return false;
    }
    if (id !== this.transferId || Number(count) !== this.frameCount) {
      this.transferId = id;
      this.frameCount = Number(count);
      this.frames.clear();
    }
    const isNew = !this.frames.has(Number(index));
    this.frames.set(Number(index), Buffer.from(base64, 'base64'));
    return isNew;
  }

  /** Requires a `progress` of 1. */
  async writeFile(services: FileServices): Promise<ReceivedFile> {
    const payload = Buffer.concat(
      range(this.frameCount).map(index => this.frames.get(index)!),
    );
    const contentOffset = payload.indexOf('\n') + 1;
    const header = parseFileHeader(
      payload.subarray(0, contentOffset),
      MAX_QR_FILE_BYTES,
    );
    return writeVerifiedFile(services, header, async offset =>
      payload.subarray(contentOffset + offset),
    );
  }
}
