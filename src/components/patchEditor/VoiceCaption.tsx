import { getIntervalName } from '@/domain/music/intervals';
import { formatVoiceFrequency, isTooHighToHear } from '@/domain/music/rates';
import { getRatioValue } from '@/domain/music/ratios';
import type { Voice } from '@/domain/patch/types';
import { selectRateHz, usePatchEditor } from '@/store/patchEditor/patchEditorStore';

import { AppText } from '../AppText';

export interface VoiceCaptionProps {
  voice: Voice;
  index: number;
  /** Replaces the editor's rate, for a patch that follows a tempo. */
  baseRateHz?: number;
}

interface CaptionLinesProps {
  title: string;
  detail: string;
  isWarning?: boolean;
}

export function CaptionLines({ title, detail, isWarning }: CaptionLinesProps) {
  return (
    <>
      <AppText variant="label" numberOfLines={2}>
        {title}
      </AppText>
      <AppText variant="caption" color={isWarning ? 'error' : 'textSecondary'} isNumeric>
        {detail}
      </AppText>
    </>
  );
}

/** A strip's interval name, and its pulse rate or note. */
export function VoiceCaption({ voice, baseRateHz }: VoiceCaptionProps) {
  const frequencyText = usePatchEditor((state) => {
    const frequencyHz = (baseRateHz ?? selectRateHz(state)) * getRatioValue(voice);
    return isTooHighToHear(frequencyHz, state.sampleRate)
      ? null
      : formatVoiceFrequency(frequencyHz);
  });
  const detail = voice.muted ? 'Muted' : (frequencyText ?? 'Too high to hear');
  const isWarning = !voice.muted && frequencyText === null;
  return <CaptionLines title={getIntervalName(voice)} detail={detail} isWarning={isWarning} />;
}
