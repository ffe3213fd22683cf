import type { GenericIssue } from 'valibot';

/** Keys and list indices from the file's root, such as `['tracks', 0, 'pan']`. */
export type FieldPath = readonly unknown[];

const ITEM_NOUNS: Record<string, string> = {
  tracks: 'track',
  clips: 'clip',
  voices: 'voice',
  rateCurve: 'rate-curve point',
  ratePoints: 'rate point',
};
const MAX_QUOTED_LENGTH = 40;

function shortenText(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

/** "In track 1, clip 2, “gainDb” must be …". Items count from 1, in the file's order. */
export function describeProblem(path: FieldPath, predicate: string): string {
  const items = path.flatMap((key, index) =>
    typeof key === 'number' ? [`${ITEM_NOUNS[String(path[index - 1])]} ${key + 1}`] : [],
  );
  const lastKey = path.at(-1);
  const subject = typeof lastKey === 'string' ? `“${shortenText(lastKey)}”` : items.pop();
  return `In ${items.join(', ') || 'the project'}, ${subject} ${predicate}.`;
}

function describeValue({ input, type }: GenericIssue): string {
  if (Array.isArray(input)) {
    return type.endsWith('_length') ? `has ${input.length}` : 'is a list';
  }
  if (typeof input === 'object' && input !== null) return 'is a group of fields';
  return `is ${shortenText(typeof input === 'string' ? JSON.stringify(input) : String(input))}`;
}

export function describeIssue(issue: GenericIssue): string {
  const path = issue.path?.map((item) => item.key) ?? [];
  if (issue.expected === 'never') return describeProblem(path, 'is not a known field');
  if (issue.input === undefined) return describeProblem(path, 'is missing');
  return describeProblem(path, `${issue.message}, but ${describeValue(issue)}`);
}
