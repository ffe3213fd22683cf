import type { NumberRange } from '@/constants/limits';

import { getNoteFrequencyHz } from '../music/notes';
import { createPatch } from '../patch/patches';
import { expandTemplate } from '../patch/templates';
import { type PracticeItem, SKILL_DEFINITIONS } from './practiceItems';
import { shuffleChoices } from './quiz';
import { pickWeighted, type Random, shuffle } from './random';
import type { Choice, PracticeResult, Question, Skill } from './types';

const CHOICE_COUNT = 4;
/** An item's weight follows this many of its latest results. */
const RECENT_RESULT_COUNT = 4;
/** An item that is always missed is asked this many times as often as one that is known. */
const MAX_WEIGHT = 5;
const UNSEEN_WEIGHT = 2;

/** Slow enough to count every pulse. */
const CYCLE_RANGE_SECONDS: NumberRange = { min: 1.6, max: 2.2 };
/** G3 to D4, which phone speakers carry and most people can hum. */
const ROOT_NOTE_RANGE: NumberRange = { min: 55, max: 62 };

function getItemWeight(item: PracticeItem, results: readonly PracticeResult[]): number {
  const recent = results.filter(({ itemId }) => itemId === item.id).slice(-RECENT_RESULT_COUNT);
  if (recent.length === 0) return UNSEEN_WEIGHT;
  const errorRate = recent.filter(({ correct }) => !correct).length / recent.length;
  return 1 + (MAX_WEIGHT - 1) * errorRate;
}

function interpolateRange({ min, max }: NumberRange, position: number): number {
  return min + (max - min) * position;
}

/**
 * `position` (0–1) sets the cycle's length or the root note. The choices of a question share it, so
 * that they differ only in what is asked.
 */
function createChoice(skill: Skill, { label, numerators }: PracticeItem, position: number): Choice {
  const rateHz =
    skill === 'ratio'
      ? numerators[0] / interpolateRange(CYCLE_RANGE_SECONDS, position)
      : getNoteFrequencyHz(Math.round(interpolateRange(ROOT_NOTE_RANGE, position)));
  return { label, patch: createPatch(expandTemplate(label, { rateHz, numerators })) };
}

/** Favours the items that the listener has recently missed. `results` are oldest first. */
export function createPracticeQuestion(
  skill: Skill,
  results: readonly PracticeResult[],
  random: Random,
): Question {
  const { items, question } = SKILL_DEFINITIONS[skill];
  const item = pickWeighted(items, (candidate) => getItemWeight(candidate, results), random);
  const otherItems = items.filter((candidate) => candidate !== item);
  const position = random();
  const answer = createChoice(skill, item, position);
  const distractors = shuffle(otherItems, random)
    .slice(0, CHOICE_COUNT - 1)
    .map((distractor) => createChoice(skill, distractor, position));

  const { id, reason } = item;
  const choices = [answer, ...distractors];
  return shuffleChoices(
    { id, patch: answer.patch, question, choices, answerIndex: 0, reason },
    random,
  );
}
