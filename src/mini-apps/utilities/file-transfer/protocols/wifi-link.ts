/** Serves one file over HTTP at a secret path. */
import { Buffer } from 'buffer';
import { AppError } from '@/lib/errors';
import { encodeUtf8 } from '@/lib/text';
import type { LocalFile } from '@/services/files';
import type { Services } from '@/services/services';
import type { TcpConnection } from '@/services/tcp-server';
import {
  type FileHeader,
  type FileServices,
  forEachChunk,
} from './file-header';

export const LINK_LIFETIME_MS = 10 * 60_000;
const MAX_REQUEST_LENGTH = 16 * 1024;
const CHUNK_BYTES = 256 * 1024;
const TOKEN_BYTES = 12;

export interface WifiLink {
  url: string;
  /** Later requests are refused. A download that has started may finish. */
  expiresAt: number;
  close(): void;
}

export interface DownloadListener {
  /** Null when a download has ended. */
  onProgress(fraction: number | null): void;
  onComplete(): void;
}

function formatResponseHead(status: string, headers: string[]): Uint8Array {
  return encodeUtf8(
    [
      `HTTP/1.1 ${status}`,
      ...headers,
      'Cache-Control: no-store',
      'X-Content-Type-Options: nosniff',
      'Connection: close',
      '',
      '',
    ].join('\r\n'),
  );
}

function formatFileHead({ name, sizeBytes, sha256 }: FileHeader): Uint8Array {
  const encodedName = encodeURIComponent(name).replace(
    /['()]/g,
    character => `%${character.charCodeAt(0).toString(16)}`,
  );
  return formatResponseHead('200 OK', [
    'Content-Type: application/octet-stream',
    `Content-Length: ${sizeBytes}`,
    `Content-Disposition: attachment; filename="${name.replace(
      /[^\w. -]/g,
      '_',
    )}"; filename*=UTF-8''${encodedName}`,
    `Repr-Digest: sha-256=:${Buffer.from(sha256, 'hex').toString('base64')}:`,
  ]);
}

/** Resolves to the request line once the head is complete, or to an empty string when the head is too long. */
function readRequestLine(connection: TcpConnection): Promise<string> {
  let head = '';
  return new Promise(resolve =>
    connection.onData(bytes => {
      if (head.length > MAX_REQUEST_LENGTH) {
        return;
      }
      head += Buffer.from(bytes).toString('latin1');
      if (head.length > MAX_REQUEST_LENGTH) {
        resolve('');
      } else if (head.includes('\r\n\r\n')) {
        resolve(head.slice(0, head.indexOf('\r\n')));
      }
    }),
  );
}

/** Rejects with `no_wifi` when the phone is not on Wi-Fi. */
export async function openWifiLink(
  services: FileServices & Pick<Services, 'clock' | 'tcpServer'>,
  file: LocalFile,
  header: FileHeader,
  listener: DownloadListener,
): Promise<WifiLink> {
  const { clock, cryptography, tcpServer } = services;
  const host = await tcpServer.getWifiAddress();
  if (!host) {
    throw new AppError('no_wifi');
  }
  const path = `/${Buffer.from(
    cryptography.generateRandomBytes(TOKEN_BYTES),
  ).toString('hex')}`;
  const expiresAt = clock.getNow().getTime() + LINK_LIFETIME_MS;

  async function handleRequest(connection: TcpConnection): Promise<void> {
    const [method, target = ''] = (await readRequestLine(connection)).split(
      ' ',
    );
    if (
      target.split('?')[0] !== path ||
      (method !== 'GET' && method !== 'HEAD')
    ) {
      return connection.write(
        formatResponseHead('404 Not Found', ['Content-Length: 0']),
      );
    }
    if (clock.getNow().getTime() >= expiresAt) {
      return connection.write(
        formatResponseHead('410 Gone', ['Content-Length: 0']),
      );
    }
    await connection.write(formatFileHead(header));
    if (method === 'GET') {
      await forEachChunk(
        services,
        file,
        CHUNK_BYTES,
        async (bytes, endOffset) => {
          await connection.write(bytes);
          listener.onProgress(endOffset / file.sizeBytes);
        },
      ).finally(() => listener.onProgress(null));
      listener.onComplete();
    }
  }

  const { port, close } = await tcpServer.listen(host, connection => {
    // A download that breaks off leaves the link valid for another attempt.
    handleRequest(connection).then(connection.end, connection.end);
  });
  return { url: `http://${host}:${port}${path}`, expiresAt, close };
}
