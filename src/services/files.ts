/** A readable file in the app's cache. Its `uri` is valid for this launch only. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export interface FileSystem {
  readBytes(file: LocalFile): Promise<Uint8Array>;
  writeTemporaryFile(
    name: string,
    mimeType: string,
    bytes: Uint8Array,
  ): Promise<LocalFile>;
  /** Returns the value that `FormData.append` needs to upload `file`. */
  createFormPart(file: LocalFile): Promise<Blob>;
}

export interface PickFilesOptions {
  /** All types when omitted. */
  mimeTypes?: string[];
  allowsMultiple?: boolean;
  /** A larger file is refused with `file_too_large` before it is copied. */
  maxBytes?: number;
}

/** A cancelled picker returns no file. */
export interface FilePicker {
  pickFiles(options?: PickFilesOptions): Promise<LocalFile[]>;
  pickPhoto(): Promise<LocalFile | null>;
  /** Needs the camera permission. */
  takePhoto(): Promise<LocalFile | null>;
}
