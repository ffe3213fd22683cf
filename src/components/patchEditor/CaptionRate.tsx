import type { ReactNode } from 'react';

import { createRequiredContext } from '@/store/createStoreContext';

import { useReadableRateHz } from './useReadableRateHz';

const [CaptionRateContext, useCaptionRateHz] = createRequiredContext<number>('CaptionRate');
export { useCaptionRateHz };

interface CaptionRateProviderProps {
  /** Replaces the editor's rate, for a patch that follows a tempo. */
  baseRateHz: number | undefined;
  children: ReactNode;
}

/** Gives the strips' captions the base rate, without rendering the strips. */
export function CaptionRateProvider({ baseRateHz, children }: CaptionRateProviderProps) {
  const editorRateHz = useReadableRateHz();
  return <CaptionRateContext value={baseRateHz ?? editorRateHz}>{children}</CaptionRateContext>;
}
