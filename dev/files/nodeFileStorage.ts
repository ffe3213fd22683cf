import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { createId } from '@/domain/common/id';
import type { FileStorage, FileWriter } from '@/services/fileTypes';

function createFileWriter(directory: string, name: string): FileWriter {
  // In the same directory, so that the final rename is atomic.
  const partialPath = path.join(directory, `.${createId()}.partial`);
  const descriptor = fs.openSync(partialPath, 'wx');
  let isOpen = true;

  function closeFile() {
    if (!isOpen) return;
    isOpen = false;
    fs.closeSync(descriptor);
  }

  return {
    append: (bytes) => fs.writeFileSync(descriptor, bytes),
    overwrite: (offset, bytes) => void fs.writeSync(descriptor, bytes, 0, bytes.length, offset),
    async commit() {
      const filePath = path.join(directory, name);
      closeFile();
      fs.renameSync(partialPath, filePath);
      return { name, uri: pathToFileURL(filePath).href, byteCount: fs.statSync(filePath).size };
    },
    discard() {
      closeFile();
      fs.rmSync(partialPath, { force: true });
    },
  };
}

/** Exports into an existing directory of the computer, for the command line and benchmarks. */
export function createNodeFileStorage(directory: string): FileStorage {
  return {
    getFreeBytes() {
      const { bavail, bsize } = fs.statfsSync(directory);
      return bavail * bsize;
    },
    createFile: (name) => createFileWriter(directory, name),
  };
}
