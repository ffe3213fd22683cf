export interface SavedFile {
  name: string;
  uri: string;
  byteCount: number;
}

/** A file under construction. It has its final name only after `commit`. */
export interface FileWriter {
  append(bytes: Uint8Array): void;
  /** Replaces bytes that were appended before, such as a header's size field. */
  overwrite(offset: number, bytes: Uint8Array): void;
  /** Closes the file and gives it its name, replacing an earlier file of that name. */
  commit(): Promise<SavedFile>;
  /** Closes and deletes the partial file. Also valid after a failed write or `commit`. */
  discard(): void;
}

/** The destination of an export. */
export interface FileStorage {
  getFreeBytes(): number;
  /** `name` is one path segment. */
  createFile(name: string): FileWriter;
}

export interface FileType {
  mimeType: string;
  /** Apple's Uniform Type Identifier. */
  uti: string;
}

export interface PickedFile {
  /** Null if the file was too large to read. */
  text: string | null;
}

/** The cache, the documents directory, the share sheet and the file picker. */
export interface FileService extends FileStorage {
  /** Where a user finds the files of `moveToDocuments`, in the platform's words. */
  documentsLocation: string;
  isSharingAvailable(): Promise<boolean>;
  /** Resolves when the share sheet closes, whether or not the user chose a destination. */
  shareFile(file: SavedFile, type: FileType): Promise<void>;
  /** Replaces no file: a name that is taken gets a number. */
  moveToDocuments(file: SavedFile): Promise<SavedFile>;
  /** Resolves to null if the user cancels. Reads the file only up to `maxByteCount` bytes. */
  pickTextFile(maxByteCount: number): Promise<PickedFile | null>;
  /** Deletes old exports from the cache, and any partial file that a killed process left. */
  deleteStaleExports(): void;
  /** Deletes every export, in the cache and in the documents directory. */
  deleteExports(): Promise<void>;
}
