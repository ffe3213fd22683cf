import type { ReactNode } from 'react';

import { AnimationClockProvider } from '@/components/AnimationClockProvider';
import { AudioEngineContext } from '@/services/context';

import type { AppStores } from './appStores';
import { AutosaveContext } from './autosaveStore';
import { ComposeContext } from './compose/composeStores';
import { LabContext } from './lab';
import { LearnContext } from './learn/learnStore';
import { LibraryContext } from './libraryStore';
import { PlaybackContext } from './playback/playbackStore';
import { SettingsContext } from './settingsStore';

interface AppStoresProviderProps {
  stores: AppStores;
  children: ReactNode;
}

export function AppStoresProvider({ stores, children }: AppStoresProviderProps) {
  return (
    <AudioEngineContext value={stores.engine}>
      <AutosaveContext value={stores.autosave}>
        <SettingsContext value={stores.settings}>
          <LibraryContext value={stores.library}>
            <PlaybackContext value={stores.playback}>
              <LabContext value={stores.lab}>
                <ComposeContext value={stores.compose}>
                  <LearnContext value={stores.learn}>
                    <AnimationClockProvider feed={stores.playback.getState().clock}>
                      {children}
                    </AnimationClockProvider>
                  </LearnContext>
                </ComposeContext>
              </LabContext>
            </PlaybackContext>
          </LibraryContext>
        </SettingsContext>
      </AutosaveContext>
    </AudioEngineContext>
  );
}
