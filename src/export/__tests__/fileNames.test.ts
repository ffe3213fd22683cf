import fc from 'fast-check';

import { createFileName, findUnusedFileName } from '../fileNames';
import { formatBytes } from '../formatBytes';

test.each([
  ['Slow ascent', 'Slow ascent.wav'],
  ['Étude 韻律 🎶', 'Étude 韻律 🎶.wav'],
  ['100% #1 & more', '100% #1 & more.wav'],
  ['3/2: why?', '3 2 why.wav'],
  ['../../secret', 'secret.wav'],
  ['C:\\Windows', 'C Windows.wav'],
  ['.hidden', 'hidden.wav'],
  ['-rf', 'rf.wav'],
  ['Mix [final]', 'Mix (final).wav'],
  ['The end...', 'The end.wav'],
  ['con', 'con_.wav'],
  ['Concerto', 'Concerto.wav'],
  ['???', 'Untitled.wav'],
])('the project %s is exported as %s', (projectName, fileName) => {
  expect(createFileName(projectName, '.wav')).toBe(fileName);
});

test.each(['🎶', '각'])('60 of %s fit in 255 bytes, even decomposed', (character) => {
  const name = createFileName(character.repeat(60), '.overpulse.json');
  expect(Buffer.byteLength(name.normalize('NFD'))).toBeLessThanOrEqual(255);
});

test('any name becomes one visible path segment', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'./\\ :\0\na') }), (projectName) => {
      expect(createFileName(projectName, '.mid')).toMatch(/^[^./\\:\0\n ][^/\\:\0\n]*\.mid$/);
    }),
    { seed: 1 },
  );
});

test.each([
  ['v1.2.wav', [], 'v1.2.wav'],
  ['v1.2.wav', ['v1.2.wav', 'v1.2 2.wav'], 'v1.2 3.wav'],
  ['Study.overpulse.json', ['Study.overpulse.json'], 'Study 2.overpulse.json'],
])('%s beside %j becomes %s', (name, takenNames, expectedName) => {
  expect(findUnusedFileName(name, (other) => takenNames.includes(other))).toBe(expectedName);
});

test.each([
  [640, '640 bytes'],
  [5_760_044, '5.8 MB'],
  [999_800, '1 MB'],
  [207_360_044, '207 MB'],
  [2_073_600_044, '2.1 GB'],
])('%d bytes read as %s', (byteCount, text) => {
  expect(formatBytes(byteCount)).toBe(text);
});
