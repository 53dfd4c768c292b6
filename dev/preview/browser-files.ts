import { del, get, set } from 'idb-keyval';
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

async function loadBlob(file: LocalFile): Promise<Blob> {
  return (await fetch(file.uri)).blob();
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
  async readBytes(file, range) {
    const blob = await loadBlob(file);
    return new Uint8Array(
      await (range
        ? blob.slice(range.offset, range.offset + range.length)
        : blob
      ).arrayBuffer(),
    );
  },
  writeTemporaryFile: async (name, type, bytes) =>
    toLocalFile(new File([bytes as BlobPart], name, { type })),
  async createFileWriter(name, type) {
    const parts: Blob[] = [];
    return {
      write: async bytes => void parts.push(new Blob([bytes as BlobPart])),
      close: async () => toLocalFile(new File(parts, name, { type })),
    };
  },
  deleteTemporaryFile: async file => URL.revokeObjectURL(file.uri),
  storeFile: async (file, path) => set(`file:${path}`, await loadBlob(file)),
  async openStoredFile(path, name, type) {
    const blob = await get<Blob>(`file:${path}`);
    if (!blob) {
      throw new Error(`No file is stored at ${path}.`);
    }
    return toLocalFile(new File([blob], name, { type }));
  },
  deleteStoredFile: path => del(`file:${path}`),
  createFormPart: async file => new File([await loadBlob(file)], file.name),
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
