import type { AudioEngine } from '@/audio/types';
import { createRequiredContext } from '@/store/createStoreContext';

import type { AppServices } from './types';

export const [ServicesContext, useServices] = createRequiredContext<AppServices>('AppServices');
export const [AudioEngineContext, useAudioEngine] =
  createRequiredContext<AudioEngine>('AudioEngine');
