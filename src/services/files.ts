import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createId } from '@/domain/common/id';
import { findUnusedFileName } from '@/export/fileNames';

import type { FileService, FileWriter, PickedFile, SavedFile } from './fileTypes';

/** Exports have a directory of their own, since a user can put other files beside it on iOS. */
const EXPORT_DIRECTORY_NAME = 'Exports';
const PARTIAL_EXTENSION = '.partial';
/** An app that received a file may go on reading it after the share sheet has closed. */
const CACHE_LIFETIME_MS = 60 * 60 * 1000;

function openExportDirectory(parent: Directory): Directory {
  const directory = new Directory(parent, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return directory;
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function describeFile(file: File): SavedFile {
  return { name: file.name, uri: file.uri, byteCount: file.size };
}

function createFile(name: string): FileWriter {
  const directory = openExportDirectory(Paths.cache);
  const partialName = `${createId()}${PARTIAL_EXTENSION}`;
  const file = new File(directory, partialName);
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  let isOpen = true;

  function closeHandle() {
    if (!isOpen) return;
    isOpen = false;
    handle.close();
  }

  return {
    append: (bytes) => handle.writeBytes(bytes),
    overwrite(offset, bytes) {
      const endOffset = handle.offset;
      handle.offset = offset;
      handle.writeBytes(bytes);
      handle.offset = endOffset;
    },
    async commit() {
      closeHandle();
      await file.move(new File(directory, name), { overwrite: true });
      return describeFile(file);
    },
    discard() {
      // `move` retargets `file`, so the partial file is looked up by name.
      deleteIfPresent(new File(directory, partialName));
      closeHandle();
    },
  };
}

async function moveToDocuments(savedFile: SavedFile): Promise<SavedFile> {
  const directory = openExportDirectory(Paths.document);
  const name = findUnusedFileName(savedFile.name, (other) => new File(directory, other).exists);
  const file = new File(savedFile.uri);
  await file.move(new File(directory, name));
  return describeFile(file);
}

async function pickTextFile(maxByteCount: number): Promise<PickedFile | null> {
  // No type filter: Android's providers report JSON files under several MIME types.
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  try {
    return { text: copy.size > maxByteCount ? null : await copy.text() };
  } finally {
    deleteIfPresent(copy);
  }
}

function deleteStaleExports(): void {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  if (!directory.exists) return;
  for (const entry of directory.list()) {
    if (!(entry instanceof File)) continue;
    const ageMs = Date.now() - (entry.lastModified ?? 0);
    if (entry.extension === PARTIAL_EXTENSION || ageMs > CACHE_LIFETIME_MS) entry.delete();
  }
}

export function createFileService(): FileService {
  return {
    documentsLocation:
      Platform.OS === 'ios'
        ? `the Files app, under Overpulse › ${EXPORT_DIRECTORY_NAME}`
        : `Overpulse’s documents folder, under ${EXPORT_DIRECTORY_NAME}`,
    getFreeBytes: () => Paths.availableDiskSpace,
    createFile,
    isSharingAvailable: isAvailableAsync,
    shareFile: (file, { mimeType, uti }) =>
      shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: file.name }),
    moveToDocuments,
    pickTextFile,
    deleteStaleExports,
    async deleteExports() {
      deleteIfPresent(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME));
      deleteIfPresent(new Directory(Paths.document, EXPORT_DIRECTORY_NAME));
    },
  };
}
