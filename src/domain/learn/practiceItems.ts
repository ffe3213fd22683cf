import type { Skill } from './types';

export interface PracticeItem {
  /** Stored with each result, so it never changes. */
  id: string;
  label: string;
  /** The voices' pulses in one common cycle, slowest first. */
  numerators: readonly [number, ...number[]];
  /** What to listen for. */
  reason: string;
}

export interface SkillDefinition {
  title: string;
  description: string;
  artworkNumerators: readonly number[];
  question: string;
  items: readonly PracticeItem[];
}

function defineItem(
  skill: Skill,
  label: string,
  numerators: PracticeItem['numerators'],
  reason: string,
): PracticeItem {
  return { id: `${skill}:${numerators.join(':')}`, label, numerators, reason };
}

function defineRatio(fastCount: number, slowCount: number, reason: string): PracticeItem {
  return defineItem('ratio', `${fastCount} against ${slowCount}`, [slowCount, fastCount], reason);
}

export const SKILL_DEFINITIONS: Record<Skill, SkillDefinition> = {
  ratio: {
    title: 'Ratios',
    description: 'Count one pulse against another',
    artworkNumerators: [2, 3],
    question: 'Which ratio?',
    items: [
      defineRatio(2, 1, 'Two even sounds go round: LOUD soft.'),
      defineRatio(3, 1, 'Three even sounds go round like a waltz.'),
      defineRatio(3, 2, 'Four sounds skip along: “NICE cup of tea”.'),
      defineRatio(4, 3, 'Six sounds go round: “PASS the gol-den but-ter”.'),
      defineRatio(5, 3, 'Seven sounds go round, with two quick pairs among them.'),
      defineRatio(5, 4, 'Eight sounds drift apart, then close like a zip.'),
    ],
  },
  interval: {
    title: 'Intervals',
    description: 'Name the gap between two notes',
    artworkNumerators: [4, 5],
    question: 'Which interval?',
    items: [
      defineItem('interval', 'Octave', [1, 2], 'The two notes melt into almost one.'),
      defineItem('interval', 'Fifth', [2, 3], 'Wide and hollow: “Twinkle, twinkle”.'),
      defineItem('interval', 'Fourth', [3, 4], 'Plain and waiting: “Here Comes the Bride”.'),
      defineItem('interval', 'Major third', [4, 5], 'Close and sweet: “When the Saints”.'),
      defineItem('interval', 'Minor third', [5, 6], 'Close and dark: the start of “Greensleeves”.'),
      defineItem('interval', 'Major seventh', [8, 15], 'It just misses the octave, and clashes.'),
    ],
  },
  chord: {
    title: 'Chords',
    description: 'Tell major from minor, and more',
    artworkNumerators: [4, 5, 6],
    question: 'Which chord?',
    items: [
      defineItem('chord', 'Major', [4, 5, 6], 'Three notes, bright and settled.'),
      defineItem('chord', 'Minor', [10, 12, 15], 'The lowered middle note makes it darker.'),
      defineItem(
        'chord',
        'Suspended',
        [6, 8, 9],
        'A fourth replaces the third, and rubs the fifth.',
      ),
      defineItem('chord', 'Dominant seventh', [4, 5, 6, 7], 'Major, with a bluesy note on top.'),
      defineItem('chord', 'Thirteenth', [4, 5, 6, 7, 9, 11, 13], 'A tall, glittering stack.'),
    ],
  },
};
