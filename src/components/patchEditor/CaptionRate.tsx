import type { ReactNode } from 'react';
import { useDebounce } from 'use-debounce';

import { createRequiredContext } from '@/store/createStoreContext';
import { selectRateHz, usePatchEditor } from '@/store/patchEditor/patchEditorStore';

/** Faster text cannot be read, and 16 captions would be laid out again at every step of a drag. */
const UPDATE_INTERVAL_MS = 120;

const [CaptionRateContext, useCaptionRateHz] = createRequiredContext<number>('CaptionRate');
export { useCaptionRateHz };

interface CaptionRateProviderProps {
  /** Replaces the editor's rate, for a patch that follows a tempo. */
  baseRateHz: number | undefined;
  children: ReactNode;
}

/** Gives the strips' captions the base rate: a single change at once, and a drag at intervals. */
export function CaptionRateProvider({ baseRateHz, children }: CaptionRateProviderProps) {
  const [editorRateHz] = useDebounce(usePatchEditor(selectRateHz), UPDATE_INTERVAL_MS, {
    leading: true,
    maxWait: UPDATE_INTERVAL_MS,
  });
  return <CaptionRateContext value={baseRateHz ?? editorRateHz}>{children}</CaptionRateContext>;
}
