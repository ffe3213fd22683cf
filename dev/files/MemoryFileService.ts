import { findUnusedFileName } from '@/export/fileNames';
import type {
  FileService,
  FileType,
  FileWriter,
  PickedFile,
  SavedFile,
} from '@/services/fileTypes';

export type Chunk = Uint8Array<ArrayBuffer>;

/** Device conditions that a test, or a developer in the browser's console, can simulate. */
export interface FileConditions {
  /** Free space while no export exists. Exports use it up, and a write beyond it fails. */
  capacityBytes: number;
  /** A write fails with an I/O error once its file would grow past this size. */
  failWritesAfterBytes: number;
  isSharingAvailable: boolean;
}

function countBytes(chunks: readonly Chunk[]): number {
  return chunks.reduce((count, chunk) => count + chunk.length, 0);
}

function overwriteChunks(chunks: readonly Chunk[], offset: number, bytes: Uint8Array): void {
  let chunkOffset = 0;
  for (const chunk of chunks) {
    const start = Math.max(offset, chunkOffset);
    const end = Math.min(offset + bytes.length, chunkOffset + chunk.length);
    if (start < end) chunk.set(bytes.subarray(start - offset, end - offset), start - chunkOffset);
    chunkOffset += chunk.length;
  }
}

/** Keeps files in memory, by URI. A subclass provides the share sheet and the file picker. */
export abstract class MemoryFileService implements FileService {
  readonly documentsLocation = 'the Files app, under Overpulse › Exports';
  readonly conditions: FileConditions = {
    capacityBytes: 4e9,
    failWritesAfterBytes: Infinity,
    isSharingAvailable: true,
  };
  protected readonly files = new Map<string, Chunk[]>();
  private createdFileCount = 0;

  abstract shareFile(file: SavedFile, type: FileType): Promise<void>;
  abstract pickTextFile(maxByteCount: number): Promise<PickedFile | null>;

  /** "cache/…" and "documents/…", partial files included. */
  listFiles(): string[] {
    return [...this.files.keys()];
  }

  getFreeBytes(): number {
    return Math.max(0, this.conditions.capacityBytes - countBytes([...this.files.values()].flat()));
  }

  createFile(name: string): FileWriter {
    const partialUri = `cache/${++this.createdFileCount}.partial`;
    const chunks: Chunk[] = [];
    this.files.set(partialUri, chunks);
    return {
      append: (bytes) => {
        if (bytes.length > this.getFreeBytes()) throw new Error('ENOSPC: no space left on device');
        if (countBytes(chunks) + bytes.length > this.conditions.failWritesAfterBytes) {
          throw new Error('EIO: input/output error');
        }
        chunks.push(new Uint8Array(bytes));
      },
      overwrite: (offset, bytes) => overwriteChunks(chunks, offset, bytes),
      commit: async () => this.moveFile(partialUri, 'cache', name),
      discard: () => void this.files.delete(partialUri),
    };
  }

  async isSharingAvailable(): Promise<boolean> {
    return this.conditions.isSharingAvailable;
  }

  async moveToDocuments(file: SavedFile): Promise<SavedFile> {
    const name = findUnusedFileName(file.name, (other) => this.files.has(`documents/${other}`));
    return this.moveFile(file.uri, 'documents', name);
  }

  /** Memory does not outlive the process, so nothing is ever stale. */
  deleteStaleExports(): void {}

  async deleteExports(): Promise<void> {
    this.files.clear();
  }

  protected getChunks(uri: string): Chunk[] {
    const chunks = this.files.get(uri);
    if (!chunks) throw new Error(`ENOENT: no file at uri=${uri}`);
    return chunks;
  }

  private moveFile(sourceUri: string, directory: string, name: string): SavedFile {
    const chunks = this.getChunks(sourceUri);
    const uri = `${directory}/${name}`;
    this.files.delete(sourceUri);
    this.files.set(uri, chunks);
    return { name, uri, byteCount: countBytes(chunks) };
  }
}
