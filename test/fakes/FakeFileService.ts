import type { FileType, PickedFile, SavedFile } from '@/services/fileTypes';

import { MemoryFileService } from '../../dev/files/MemoryFileService';

/** Records what is shared, and answers the file picker with `fileToPick`. */
export class FakeFileService extends MemoryFileService {
  readonly sharedFiles: (SavedFile & FileType)[] = [];
  /** Null stands for a cancelled picker. */
  fileToPick: { name: string; text: string } | null = null;

  async shareFile(file: SavedFile, type: FileType): Promise<void> {
    this.sharedFiles.push({ ...file, ...type });
  }

  async pickTextFile(maxByteCount: number): Promise<PickedFile | null> {
    if (!this.fileToPick) return null;
    const { name, text } = this.fileToPick;
    const byteCount = Buffer.byteLength(text);
    return { name, byteCount, text: byteCount > maxByteCount ? null : text };
  }

  readFile(uri: string): Buffer {
    return Buffer.concat(this.getChunks(uri));
  }
}
