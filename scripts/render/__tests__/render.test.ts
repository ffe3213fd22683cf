import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';

import { WaveFile } from 'wavefile';

import { readMidi } from '@/export/__tests__/exportAndRead';
import { EXAMPLE_TEXT } from '@/export/__tests__/projectFixtures';

import { parseRenderArguments } from '../renderArguments';
import { renderFile } from '../renderFile';

const ROOT_DIRECTORY = path.join(__dirname, '../../..');

let directory: string;

const writeFile = (name, content) => fs.writeFileSync(path.join(directory, name), content);
const readFile = (name) => fs.readFileSync(path.join(directory, name));
const listFiles = () => fs.readdirSync(directory).sort();

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'overpulse-render-'));
  writeFile('in.json', EXAMPLE_TEXT);
});

afterEach(() => fs.rmSync(directory, { recursive: true }));

async function render(commandLine) {
  return renderFile(parseRenderArguments(commandLine.split(' '), directory));
}

/** Starts the script as `npm run` does when it is called from `directory`. */
function startCommand(...args) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'scripts/render.ts', ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, INIT_CWD: directory },
  });
  const result = Promise.all([once(child, 'exit'), text(child.stderr)]).then(
    ([[exitCode], stderr]) => ({ exitCode, stderr }),
  );
  return { child, result };
}

describe('options', () => {
  test('a sample rate and a range give exactly those frames', async () => {
    await render('in.json out.WAV --sample-rate 44100 --start-beat 2 --end-beat=4.5');
    const wav = new WaveFile(readFile('out.WAV'));
    expect([wav.fmt.sampleRate, wav.getSamples()[0].length]).toEqual([44_100, 1.25 * 44_100]);
  });

  test('a range without an end runs to the project’s end', async () => {
    await render('in.json out.wav --start-beat 30');
    expect(new WaveFile(readFile('out.wav')).getSamples()[0]).toHaveLength(48_000);
  });

  test('the MIDI mode applies', async () => {
    await render('in.json out.mid --midi-mode pitched --end-beat 4');
    expect(readMidi(readFile('out.mid')).getEvents('noteOn')).toEqual([]);
  });

  test.each([
    ['in.json', 'Expected an input path and an output path'],
    ['in.json out.mp3', 'must end in .wav or .mid'],
    ['missing.json out.wav', 'missing.json: No such file'],
    ['in.json missing/out.wav', 'missing: No such directory'],
    ['in.json out.wav --sample-rate 96000', '--sample-rate must be one of 44100, 48000'],
    ['in.json out.mid --midi-mode drums', '--midi-mode must be one of auto, rhythmic, pitched'],
    ['in.json out.wav --start-beat=-1', '--start-beat must be a number of 0 or more'],
    ['in.json out.wav --end-beat four', '--end-beat must be a number of 0 or more'],
    ['in.json out.wav --start-beat 8 --end-beat 8', 'The range is empty'],
    ['in.json out.wav --end-beat 33', "past the project's end at beat 32"],
    ['in.json out.wav --tempo 90', "Unknown option '--tempo'"],
  ])('"%s" is refused and writes nothing', async (commandLine, message) => {
    await expect(render(commandLine)).rejects.toThrow(message);
    expect(listFiles()).toEqual(['in.json']);
  });
});

describe('process', () => {
  test('paths are relative to the caller’s directory', async () => {
    expect((await startCommand('in.json', 'out.mid').result).exitCode).toBe(0);
    expect(listFiles()).toEqual(['in.json', 'out.mid']);
  });

  test('a bad project exits with 1 and names the field', async () => {
    writeFile('in.json', EXAMPLE_TEXT.replace('120', '12'));
    expect(await startCommand('in.json', 'out.wav').result).toEqual({
      exitCode: 1,
      stderr: expect.stringContaining('“tempoBpm” must be a number from 20 to 300, but is 12.'),
    });
  });

  test('an interrupt deletes the partial file and keeps the earlier output', async () => {
    writeFile('in.json', EXAMPLE_TEXT.replaceAll('"lengthBeats": 32', '"lengthBeats": 2400'));
    writeFile('out.wav', 'earlier');
    const { child, result } = startCommand('in.json', 'out.wav');
    while (listFiles().length < 3 && child.exitCode === null) await setTimeout(5);
    child.kill('SIGINT');
    expect((await result).exitCode).toBe(1);
    expect(listFiles()).toEqual(['in.json', 'out.wav']);
    expect(readFile('out.wav').toString()).toBe('earlier');
  });
});
