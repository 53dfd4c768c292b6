import { moveFile } from '@dr.pogodin/react-native-fs';
import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  isKnownType,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import { AppError } from '@/lib/errors';
import type { FilePicker, LocalFile } from '@/services/files';
import { createTemporaryPath, describeFile, toPath } from './file-system';

// `compatible` turns HEIC into JPEG. The size keeps a photo under the upload limit.
const PHOTO_OPTIONS = {
  mediaType: 'photo',
  assetRepresentationMode: 'compatible',
  maxWidth: 4096,
  maxHeight: 4096,
  quality: 0.9,
} as const;

/** iOS filters by uniform type identifier instead of MIME type. */
function toPickerType(mimeType: string): string {
  if (mimeType === 'audio/*') {
    return types.audio;
  }
  return Platform.OS === 'ios'
    ? isKnownType({ kind: 'mimeType', value: mimeType }).UTType ??
        types.allFiles
    : mimeType;
}

async function moveToTemporaryFile(
  uri: string,
  name: string,
  mimeType: string,
): Promise<LocalFile> {
  const path = await createTemporaryPath(name);
  await moveFile(toPath(uri), path);
  return describeFile(path, name, mimeType);
}

async function copyDocument({
  uri,
  name,
  type,
}: DocumentPickerResponse): Promise<LocalFile> {
  const fileName = name ?? 'file';
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return moveToTemporaryFile(
    copy.localUri,
    fileName,
    type ?? 'application/octet-stream',
  );
}

async function readPhoto({
  assets,
  errorCode,
}: ImagePickerResponse): Promise<LocalFile | null> {
  if (errorCode) {
    throw new Error(`The image picker failed with errorCode ${errorCode}.`);
  }
  const {
    uri,
    fileName = 'photo.jpg',
    type = 'image/jpeg',
  } = assets?.[0] ?? {};
  return uri ? moveToTemporaryFile(uri, fileName, type) : null;
}

export const filePicker: FilePicker = {
  async pickFiles({
    mimeTypes,
    allowsMultiple = false,
    maxBytes = Infinity,
  } = {}) {
    const documents: DocumentPickerResponse[] = await pick({
      type: mimeTypes?.map(toPickerType) ?? [types.allFiles],
      allowMultiSelection: allowsMultiple,
    }).catch(error => {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return [];
      }
      throw error;
    });
    if (documents.some(({ size }) => (size ?? 0) > maxBytes)) {
      throw new AppError('file_too_large');
    }
    return Promise.all(documents.map(copyDocument));
  },
  pickPhoto: async () => readPhoto(await launchImageLibrary(PHOTO_OPTIONS)),
  takePhoto: async () => readPhoto(await launchCamera(PHOTO_OPTIONS)),
};
