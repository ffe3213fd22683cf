import { getDocumentAsync } from 'expo-document-picker';

import type { FileService, FileType, PickedFile, SavedFile } from '@/services/fileTypes';

import { type FileConditions, MemoryFileService } from './MemoryFileService';

export interface FileControls {
  setFileConditions(conditions: Partial<FileConditions>): void;
  listFiles(): string[];
}

/** A download stands in for the share sheet. */
class BrowserFileService extends MemoryFileService {
  async shareFile(file: SavedFile, { mimeType }: FileType): Promise<void> {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob(this.getChunks(file.uri), { type: mimeType }));
    link.download = file.name;
    link.click();
    URL.revokeObjectURL(link.href);
  }

  async pickTextFile(maxByteCount: number): Promise<PickedFile | null> {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return { text: file.size > maxByteCount ? null : await file.text() };
  }
}

export function createBrowserFileService(): { files: FileService; fileControls: FileControls } {
  const files = new BrowserFileService();
  return {
    files,
    fileControls: {
      setFileConditions: (conditions) => void Object.assign(files.conditions, conditions),
      listFiles: () => files.listFiles(),
    },
  };
}
