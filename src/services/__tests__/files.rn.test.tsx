// Runs the phone's file service on expo-file-system's own in-memory implementation.

import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { FILE_TYPES } from '@/export/types';

import { createFileService } from '../files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));

const files = createFileService();

function startFile(name, text) {
  const writer = files.createFile(name);
  writer.append(new TextEncoder().encode(text));
  return writer;
}

function listExports(parent) {
  const directory = new Directory(parent, 'Exports');
  return directory.exists ? directory.list().map((entry) => entry.name) : [];
}

function offerFile(text) {
  const copy = new File(Paths.cache, 'picked.json');
  copy.write(text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri }] });
  return copy;
}

afterEach(async () => {
  jest.restoreAllMocks();
  await files.deleteExports();
});

describe('writing', () => {
  test('overwriting the header keeps the position for the next append', async () => {
    const writer = startFile('a.wav', '....body');
    writer.overwrite(0, new TextEncoder().encode('head'));
    writer.append(new TextEncoder().encode('tail'));
    expect(await new File((await writer.commit()).uri).text()).toBe('headbodytail');
  });

  test('a name with URI syntax in it stays one name', async () => {
    const name = '100% #1 é.wav';
    expect(await startFile(name, 'abc').commit()).toMatchObject({ name, byteCount: 3 });
    expect(listExports(Paths.cache)).toEqual([name]);
  });

  test('a commit replaces the earlier file', async () => {
    await startFile('a.wav', 'first').commit();
    const file = await startFile('a.wav', 'second').commit();
    expect(await new File(file.uri).text()).toBe('second');
  });

  test('a discard leaves only the earlier file', async () => {
    const file = await startFile('a.wav', 'first').commit();
    startFile('a.wav', 'second').discard();
    expect(listExports(Paths.cache)).toEqual(['a.wav']);
    expect(await new File(file.uri).text()).toBe('first');
  });
});

test('the share sheet gets the file’s URI and type', async () => {
  const file = await startFile('a.mid', 'abc').commit();
  await files.shareFile(file, FILE_TYPES.midi);
  expect(shareAsync).toHaveBeenCalledWith(
    file.uri,
    expect.objectContaining({ mimeType: 'audio/midi', UTI: 'public.midi-audio' }),
  );
});

test('a move to documents replaces nothing', async () => {
  await files.moveToDocuments(await startFile('a.wav', 'first').commit());
  await files.moveToDocuments(await startFile('a.wav', 'second').commit());
  expect(listExports(Paths.document).sort()).toEqual(['a 2.wav', 'a.wav']);
});

describe('deleting', () => {
  async function createRecentFile() {
    const file = await startFile('a.wav', 'abc').commit();
    return new File(file.uri).lastModified;
  }

  test('a partial file that was never closed is stale, and a recent export is not', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(await createRecentFile());
    startFile('b.wav', 'interrupted');
    files.deleteStaleExports();
    expect(listExports(Paths.cache)).toEqual(['a.wav']);
  });

  test('a cached export is stale after two hours', async () => {
    jest.spyOn(Date, 'now').mockReturnValue((await createRecentFile()) + 2 * 3600_000);
    files.deleteStaleExports();
    expect(listExports(Paths.cache)).toEqual([]);
  });

  test('deleting all exports spares a user’s own documents', async () => {
    const ownFile = new File(Paths.document, 'notes.txt');
    ownFile.write('notes');
    await files.moveToDocuments(await startFile('a.wav', 'abc').commit());
    await startFile('b.wav', 'abc').commit();
    await files.deleteExports();
    expect([...listExports(Paths.cache), ...listExports(Paths.document)]).toEqual([]);
    expect(ownFile.exists).toBe(true);
  });
});

describe('picking', () => {
  test('returns the text and deletes the picker’s copy', async () => {
    const copy = offerFile('{}');
    expect(await files.pickTextFile(2)).toEqual({ text: '{}' });
    expect(copy.exists).toBe(false);
  });

  test('does not read a file past the limit', async () => {
    offerFile('{ }');
    expect(await files.pickTextFile(2)).toEqual({ text: null });
  });

  test('returns null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await files.pickTextFile(2)).toBeNull();
  });
});
