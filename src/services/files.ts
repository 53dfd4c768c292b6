/** A readable file. Its `uri` is valid for this launch only. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<LocalFile>;
}

/** A `path` is relative to the app's storage directory, which can move between launches. */
export interface FileSystem {
  /** `range` must lie inside the file. */
  readBytes(
    file: LocalFile,
    range?: { offset: number; length: number },
  ): Promise<Uint8Array>;
  writeTemporaryFile(
    name: string,
    mimeType: string,
    bytes: Uint8Array,
  ): Promise<LocalFile>;
  /** Writes a temporary file in chunks. */
  createFileWriter(name: string, mimeType: string): Promise<FileWriter>;
  /** Temporary files are also removed at each launch. */
  deleteTemporaryFile(file: LocalFile): Promise<void>;
  /** Copies `file` into lasting storage, unencrypted and outside OS backups. `path` must be unused. */
  storeFile(file: LocalFile, path: string): Promise<void>;
  openStoredFile(
    path: string,
    name: string,
    mimeType: string,
  ): Promise<LocalFile>;
  /** A missing file is not an error. */
  deleteStoredFile(path: string): Promise<void>;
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
