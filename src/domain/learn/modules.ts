import * as v from 'valibot';

import content from '@/assets/learn/modules.json';
import { MAX_VOICE_COUNT, RATE_RANGE_HZ, RATIO_TERM_RANGE } from '@/constants/limits';

import { createPatch } from '../patch/patches';
import { expandTemplate } from '../patch/templates';
import { VOICINGS } from '../patch/types';
import type { Example, LearnModule } from './types';

const TextSchema = v.pipe(v.string(), v.nonEmpty());
const RateSchema = v.pipe(v.number(), v.minValue(RATE_RANGE_HZ.min), v.maxValue(RATE_RANGE_HZ.max));
const NumeratorSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(RATIO_TERM_RANGE.min),
  v.maxValue(RATIO_TERM_RANGE.max),
);

const TemplateSchema = v.strictObject({
  rateHz: RateSchema,
  glide: v.optional(
    v.strictObject({ startSeconds: v.number(), endSeconds: v.number(), toHz: RateSchema }),
  ),
  numerators: v.pipe(v.array(NumeratorSchema), v.nonEmpty(), v.maxLength(MAX_VOICE_COUNT)),
  isCentered: v.optional(v.boolean()),
  voicing: v.optional(v.picklist(VOICINGS)),
});

const ExampleSchema = v.strictObject({
  id: TextSchema,
  guide: TextSchema,
  caption: TextSchema,
  patch: v.strictObject({ name: TextSchema, ...TemplateSchema.entries }),
  question: TextSchema,
  // The correct choice has no patch of its own: it sounds like the example.
  choices: v.array(v.strictObject({ label: TextSchema, patch: v.optional(TemplateSchema) })),
  answerIndex: v.number(),
  reason: TextSchema,
});

function createExample(entry: v.InferOutput<typeof ExampleSchema>): Example {
  const patch = createPatch(expandTemplate(entry.patch.name, entry.patch));
  const choices = entry.choices.map(({ label, patch: template }) => ({
    label,
    patch: template ? createPatch(expandTemplate(label, template)) : patch,
  }));
  return { ...entry, patch, choices };
}

const ExpandedExampleSchema = v.pipe(ExampleSchema, v.transform(createExample));

const ModuleSchema = v.strictObject({
  id: TextSchema,
  title: TextSchema,
  artworkNumerators: v.array(NumeratorSchema),
  introduction: TextSchema,
  examples: v.strictTuple([ExpandedExampleSchema, ExpandedExampleSchema, ExpandedExampleSchema]),
  closing: TextSchema,
});

/** The bundled course, in order. Read-only: the Lab edits a copy of an example's patch. */
export const LEARN_MODULES: readonly LearnModule[] = v
  .parse(v.array(ModuleSchema), content)
  .map((module, index) => ({ ...module, order: index + 1 }));

export function getModule(moduleId: string): LearnModule {
  const module = LEARN_MODULES.find(({ id }) => id === moduleId);
  if (!module) throw new Error(`No Learn module has moduleId=${moduleId}`);
  return module;
}

export function findNextModule({ order }: LearnModule): LearnModule | undefined {
  return LEARN_MODULES.find((module) => module.order === order + 1);
}
