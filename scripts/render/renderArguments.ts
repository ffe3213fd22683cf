import path from 'node:path';
import { parseArgs } from 'node:util';

import { MIDI_MODES, type MidiMode } from '@/audio/types';
import { parseQuantity } from '@/domain/common/parse';
import { BEAT_EPSILON } from '@/domain/project/mixing';
import type { BeatRange } from '@/domain/project/types';
import { DEFAULT_SAMPLE_RATE, SAMPLE_RATES, type SampleRate } from '@/export/types';

export const USAGE = `Usage: npm run render -- IN.overpulse.json OUT.wav|OUT.mid [options]

  --sample-rate ${SAMPLE_RATES.join('|')}          WAV sample rate (default ${DEFAULT_SAMPLE_RATE})
  --start-beat BEAT                  Start of a range, counted from 0
  --end-beat BEAT                    End of a range (default: the project's end)
  --midi-mode ${MIDI_MODES.join('|')}  How voices become notes (default auto)`;

const FORMATS_BY_EXTENSION: Record<string, 'wav' | 'midi'> = {
  '.wav': 'wav',
  '.mid': 'midi',
  '.midi': 'midi',
};

export interface RenderArguments {
  inputPath: string;
  outputPath: string;
  format: 'wav' | 'midi';
  sampleRate: SampleRate;
  midiMode: MidiMode;
  startBeat?: number;
  endBeat?: number;
}

function parseChoice<Value>(option: string, text: string, choices: readonly Value[]): Value {
  const choice = choices.find((value) => String(value) === text.toLowerCase());
  if (choice !== undefined) return choice;
  throw new Error(`--${option} must be one of ${choices.join(', ')}, but is "${text}".`);
}

function parseBeat(option: string, text: string | undefined): number | undefined {
  if (text === undefined) return undefined;
  const quantity = parseQuantity(text);
  if (quantity?.unit === '' && quantity.value >= 0) return quantity.value;
  throw new Error(`--${option} must be a number of 0 or more, but is "${text}".`);
}

/** Returns null for `--help`. Paths are resolved against `workingDirectory`. */
export function parseRenderArguments(
  args: string[],
  workingDirectory: string,
): RenderArguments | null {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      'sample-rate': { type: 'string', default: String(DEFAULT_SAMPLE_RATE) },
      'start-beat': { type: 'string' },
      'end-beat': { type: 'string' },
      'midi-mode': { type: 'string', default: 'auto' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return null;

  const [input, output] = positionals;
  if (!input || !output || positionals.length > 2) {
    throw new Error(`Expected an input path and an output path.\n\n${USAGE}`);
  }
  const format = FORMATS_BY_EXTENSION[path.extname(output).toLowerCase()];
  if (!format) throw new Error(`The output path must end in .wav or .mid, but is "${output}".`);
  return {
    inputPath: path.resolve(workingDirectory, input),
    outputPath: path.resolve(workingDirectory, output),
    format,
    sampleRate: parseChoice('sample-rate', values['sample-rate'], SAMPLE_RATES),
    midiMode: parseChoice('midi-mode', values['midi-mode'], MIDI_MODES),
    startBeat: parseBeat('start-beat', values['start-beat']),
    endBeat: parseBeat('end-beat', values['end-beat']),
  };
}

/** Returns null, the whole project, if neither end of a range was given. */
export function resolveRange(args: RenderArguments, lengthBeats: number): BeatRange | null {
  if (args.startBeat === undefined && args.endBeat === undefined) return null;
  const { startBeat = 0, endBeat = lengthBeats } = args;
  if (endBeat > lengthBeats) {
    throw new Error(`--end-beat ${endBeat} is past the project's end at beat ${lengthBeats}.`);
  }
  if (endBeat - startBeat <= BEAT_EPSILON) {
    throw new Error(`The range is empty: --start-beat ${startBeat} is not before beat ${endBeat}.`);
  }
  return { startBeat, endBeat };
}
