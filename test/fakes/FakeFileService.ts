import type { FileType, PickedFile, SavedFile } from '@/services/fileTypes';

import { MemoryFileService } from '../../dev/files/MemoryFileService';

/** Records what is shared, and answers the file picker with `textToPick`. */
export class FakeFileService extends MemoryFileService {
  readonly sharedFiles: (SavedFile & FileType)[] = [];
  /** Null stands for a cancelled picker. */
  textToPick: string | null = null;

  async shareFile(file: SavedFile, type: FileType): Promise<void> {
    this.sharedFiles.push({ ...file, ...type });
  }

  async pickTextFile(maxByteCount: number): Promise<PickedFile | null> {
    if (this.textToPick === null) return null;
    return { text: Buffer.byteLength(this.textToPick) > maxByteCount ? null : this.textToPick };
  }

  readFile(uri: string): Buffer {
    return Buffer.concat(this.getChunks(uri));
  }
}
