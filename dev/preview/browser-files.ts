import { AppError } from '@/lib/errors';
import type { FilePicker, FileSystem, LocalFile } from '@/services/files';
import type { Sharing } from '@/services/sharing';

function toLocalFile(file: File): LocalFile {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type || 'application/octet-stream',
    sizeBytes: file.size,
  };
}

function openFileChooser(
  accept: string,
  multiple = false,
): Promise<LocalFile[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.onchange = input.oncancel = () =>
      resolve([...(input.files ?? [])].map(toLocalFile));
    input.click();
  });
}

async function pickImage(): Promise<LocalFile | null> {
  return (await openFileChooser('image/*'))[0] ?? null;
}

export const browserFilePicker: FilePicker = {
  async pickFiles({
    mimeTypes = [],
    allowsMultiple,
    maxBytes = Infinity,
  } = {}) {
    const files = await openFileChooser(mimeTypes.join(','), allowsMultiple);
    if (files.some(file => file.sizeBytes > maxBytes)) {
      throw new AppError('file_too_large');
    }
    return files;
  },
  pickPhoto: pickImage,
  takePhoto: pickImage,
};

export const browserFileSystem: FileSystem = {
  readBytes: async file =>
    new Uint8Array(await (await fetch(file.uri)).arrayBuffer()),
  writeTemporaryFile: async (name, type, bytes) =>
    toLocalFile(new File([bytes as BlobPart], name, { type })),
  createFormPart: async file =>
    new File([await (await fetch(file.uri)).blob()], file.name),
};

/** Shares by downloading. */
export const browserSharing: Sharing = {
  shareText: text =>
    browserSharing.shareFiles([toLocalFile(new File([text], 'shared.txt'))]),
  async shareFiles(files) {
    for (const file of files) {
      Object.assign(document.createElement('a'), {
        href: file.uri,
        download: file.name,
      }).click();
    }
  },
  openUrl: async url => void window.open(url, '_blank', 'noopener'),
};
