import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import type { FileSystem, LocalFile } from '@/services/files';

const MAX_NAME_LENGTH = 50;
const EXTENSIONS: Record<string, string> = {
  'application/pdf': 'pdf',
  'application/vnd.openxmlformats-officedocument.presentationml.presentation':
    'pptx',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document':
    'docx',
  'audio/mpeg': 'mp3',
  'image/jpeg': 'jpg',
  'image/png': 'png',
};

/** Saves the response as a temporary file, named `baseName` plus the extension of its type. */
export async function downloadFile(
  {
    http,
    services,
  }: { http: AxiosInstance; services: { fileSystem: FileSystem } },
  request: AxiosRequestConfig,
  baseName: string,
): Promise<LocalFile> {
  const { data, headers } = await http.request<ArrayBuffer>({
    ...request,
    responseType: 'arraybuffer',
  });
  const mimeType = String(headers['content-type']);
  const name = [...baseName.replace(/[\s/\\:*?"<>|]+/g, ' ').trim()]
    .slice(0, MAX_NAME_LENGTH)
    .join('');
  return services.fileSystem.writeTemporaryFile(
    `${name}.${EXTENSIONS[mimeType] ?? 'bin'}`,
    mimeType,
    new Uint8Array(data),
  );
}
