/** Both users confirm the code; then come the header, the chunks and the receiver's receipt. */
import { waitUnlessAborted } from '@/lib/abort';
import { AppError } from '@/lib/errors';
import { encodeUtf8 } from '@/lib/text';
import type { PacketLink } from '@/services/bluetooth';
import type { LocalFile } from '@/services/files';
import {
  type FileHeader,
  type FileServices,
  forEachChunk,
  parseFileHeader,
  type ReceivedFile,
  writeVerifiedFile,
} from './file-header';
import { MessageChannel } from './message-channel';
import {
  openSecureChannel,
  type Role,
  type SecureChannel,
} from './secure-channel';

export const MAX_BLUETOOTH_BYTES = 5 * 1024 * 1024;
const CHUNK_BYTES = 8 * 1024;
const CONFIRMATION = encodeUtf8('ok');

export interface TransferControl {
  signal: AbortSignal;
  /** Resolves when the user has confirmed that both phones show `code`. To refuse, abort `signal`. */
  confirmCode(code: string): Promise<void>;
  onProgress(fraction: number): void;
}

async function runSession<Result>(
  { cryptography }: FileServices,
  link: PacketLink,
  role: Role,
  { signal, confirmCode }: TransferControl,
  transferFile: (channel: SecureChannel) => Promise<Result>,
): Promise<Result> {
  const channel = new MessageChannel(link);
  const confirmAndTransfer = async (): Promise<Result> => {
    const secureChannel = await openSecureChannel(cryptography, channel, role);
    await waitUnlessAborted(
      confirmCode(secureChannel.code),
      channel.closeSignal,
    ).catch(() => {
      throw new AppError('link_lost');
    });
    await secureChannel.sendMessage(CONFIRMATION);
    await secureChannel.receiveMessage();
    return transferFile(secureChannel);
  };
  return waitUnlessAborted(confirmAndTransfer(), signal).finally(() =>
    channel.close(),
  );
}

/** Resolves when the receiver has verified the checksum. */
export function sendOverLink(
  services: FileServices,
  link: PacketLink,
  file: LocalFile,
  header: FileHeader,
  control: TransferControl,
): Promise<void> {
  return runSession(services, link, 'sender', control, async channel => {
    await channel.sendMessage(encodeUtf8(JSON.stringify(header)));
    await forEachChunk(
      services,
      file,
      CHUNK_BYTES,
      async (bytes, endOffset) => {
        await channel.sendMessage(bytes);
        control.onProgress(endOffset / file.sizeBytes);
      },
    );
    await channel.receiveMessage();
  });
}

export function receiveOverLink(
  services: FileServices,
  link: PacketLink,
  control: TransferControl,
): Promise<ReceivedFile> {
  return runSession(services, link, 'receiver', control, async channel => {
    const header = parseFileHeader(
      await channel.receiveMessage(),
      MAX_BLUETOOTH_BYTES,
    );
    const received = await writeVerifiedFile(services, header, offset => {
      control.onProgress(offset / header.sizeBytes);
      return channel.receiveMessage();
    });
    // The file is complete even when the sender leaves before it acknowledges the receipt.
    await channel.sendMessage(CONFIRMATION).catch(() => undefined);
    return received;
  });
}
