import type { Schemas } from '@/api/types';
import type { LocalFile } from '@/services/files';
import type { Dependencies } from '@/store/dependencies';
import type { AppThunk } from '@/store/store';
import {
  measureLatency,
  measureThroughput,
  MIN_REQUEST_BYTES,
} from './measure';
import type { SpeedResult } from './schema';

const MEGABYTE = 1024 * 1024;
const MAX_UPLOAD_REQUEST_BYTES = 2 * MEGABYTE;
const REQUEST_TIMEOUT_MS = 15_000;

export type Measurements = Omit<SpeedResult, 'id' | 'testedAt'>;

export interface SpeedProgress extends Partial<Measurements> {
  phase: 'ping' | 'download' | 'upload';
}

/** Uploads are files, which React Native sends without passing their bytes through JavaScript. */
async function createUploadFiles({
  services: { cryptography, fileSystem },
}: Dependencies): Promise<Map<number, LocalFile>> {
  const files = new Map<number, LocalFile>();
  for (
    let byteCount = MIN_REQUEST_BYTES;
    byteCount <= MAX_UPLOAD_REQUEST_BYTES;
    byteCount *= 2
  ) {
    const writer = await fileSystem.createFileWriter(
      'payload',
      'application/octet-stream',
    );
    // Web Crypto returns at most 64 KB a call.
    const chunkBytes = Math.min(byteCount, 64 * 1024);
    for (let offset = 0; offset < byteCount; offset += chunkBytes) {
      await writer.write(cryptography.generateRandomBytes(chunkBytes));
    }
    files.set(byteCount, await writer.close());
  }
  return files;
}

export function runSpeedTest(
  signal: AbortSignal,
  onProgress: (progress: SpeedProgress) => void,
): AppThunk<Promise<Measurements>> {
  return async (_dispatch, _getState, dependencies) => {
    const {
      http,
      services: { fileSystem },
    } = dependencies;
    const config = { signal, timeout: REQUEST_TIMEOUT_MS };

    onProgress({ phase: 'ping' });
    const latency = await measureLatency(() =>
      http.get('/speed-test/ping', config),
    );

    onProgress({ phase: 'download', ...latency });
    const downloadMbps = await measureThroughput({
      maxRequestBytes: 4 * MEGABYTE,
      maxTotalBytes: 200 * MEGABYTE,
      onSpeed: mbps =>
        onProgress({ phase: 'download', ...latency, downloadMbps: mbps }),
      async transferBytes(bytes) {
        const { data } = await http.get<Blob & { close?(): void }>(
          '/speed-test/download',
          { ...config, params: { bytes }, responseType: 'blob' },
        );
        const { size } = data;
        // React Native keeps a Blob's bytes in native memory until it is closed.
        data.close?.();
        return size;
      },
    });

    onProgress({ phase: 'upload', ...latency, downloadMbps });
    const files = await createUploadFiles(dependencies);
    try {
      const parts = new Map<number, Blob>();
      for (const [byteCount, file] of files) {
        parts.set(byteCount, await fileSystem.createFormPart(file));
      }
      const uploadMbps = await measureThroughput({
        maxRequestBytes: MAX_UPLOAD_REQUEST_BYTES,
        maxTotalBytes: 100 * MEGABYTE,
        onSpeed: mbps =>
          onProgress({
            phase: 'upload',
            ...latency,
            downloadMbps,
            uploadMbps: mbps,
          }),
        async transferBytes(byteCount) {
          const body = new FormData();
          body.append('payload', parts.get(byteCount)!);
          const { data } = await http.post<Schemas['SpeedTestUpload']>(
            '/speed-test/upload',
            body,
            { ...config, headers: { 'Content-Type': 'multipart/form-data' } },
          );
          return data.receivedBytes;
        },
      });
      return { ...latency, downloadMbps, uploadMbps };
    } finally {
      await Promise.all(
        [...files.values()].map(file => fileSystem.deleteTemporaryFile(file)),
      );
    }
  };
}
