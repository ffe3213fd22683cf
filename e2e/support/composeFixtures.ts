import { createDefaultPatch } from '@/domain/patch/patches';
import type { Clip } from '@/domain/project/types';

import { buildClip } from '../../test/compose/projects';
import { ComposePage } from './ComposePage';
import { test as appTest } from './fixtures';

export const test = appTest.extend<{ compose: ComposePage }>({
  compose: async ({ page, touch }, use) => use(new ComposePage(page, touch)),
});

export function buildNamedClip(
  name: string,
  startBeat: number,
  lengthBeats: number,
  baseRateHz = 2,
): Clip {
  return buildClip(startBeat, lengthBeats, {
    patch: { ...createDefaultPatch(), name, baseRateHz },
  });
}
