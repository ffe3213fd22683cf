import { createStore, type StoreApi } from 'zustand';

import {
  deleteLearnResults,
  type LearnResults,
  loadLearnResults,
  savePracticeResult,
  saveQuizResult,
} from '@/db/learnResults';
import { createId } from '@/domain/common/id';
import type { Skill } from '@/domain/learn/types';

import type { CoreStores } from '../coreStores';
import { createStoreContext } from '../createStoreContext';

export interface LearnState extends LearnResults {
  recordQuizAnswer(exampleId: string, correct: boolean): void;
  recordPracticeAnswer(skill: Skill, itemId: string, correct: boolean): void;
  /** Forgets every quiz and practice result, and the listener's threshold. */
  resetProgress(): void;
}

export type LearnStore = StoreApi<LearnState>;

export async function loadLearnStore(core: CoreStores): Promise<LearnStore> {
  const storedResults = await core.database.read(loadLearnResults);
  const { saveNow } = core.autosave.getState();

  return createStore<LearnState>((set, get) => ({
    ...storedResults,
    recordQuizAnswer(exampleId, correct) {
      const result = { id: createId(), exampleId, correct, answeredAt: Date.now() };
      set({ quizResults: [...get().quizResults, result] });
      void saveNow(`quizResult:${result.id}`, { write: (sql) => saveQuizResult(sql, result) });
    },
    recordPracticeAnswer(skill, itemId, correct) {
      const result = { id: createId(), skill, itemId, correct, answeredAt: Date.now() };
      set({ practiceResults: [...get().practiceResults, result] });
      void saveNow(`practiceResult:${result.id}`, {
        write: (sql) => savePracticeResult(sql, result),
      });
    },
    resetProgress() {
      set({ quizResults: [], practiceResults: [] });
      // Tasks run in order, so this also deletes results whose own save is still pending.
      void saveNow('learnReset', { write: deleteLearnResults });
      core.settings.getState().setSetting('toneThresholdHz', null);
    },
  }));
}

export const [LearnContext, useLearn, useLearnStore] = createStoreContext<LearnState>('LearnStore');
