import { getIntervalName } from '@/domain/music/intervals';
import { formatVoiceFrequency, isTooHighToHear } from '@/domain/music/rates';
import { getRatioValue } from '@/domain/music/ratios';
import type { Voice } from '@/domain/patch/types';
import { usePatchEditor } from '@/store/patchEditor/patchEditorStore';

import { AppText } from '../AppText';
import { useCaptionRateHz } from './CaptionRate';

export interface VoiceCaptionProps {
  voice: Voice;
  index: number;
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
export function VoiceCaption({ voice }: VoiceCaptionProps) {
  const frequencyHz = useCaptionRateHz() * getRatioValue(voice);
  const sampleRate = usePatchEditor((state) => state.sampleRate);
  const title = getIntervalName(voice);
  if (voice.muted) return <CaptionLines title={title} detail="Muted" />;
  if (isTooHighToHear(frequencyHz, sampleRate))
    return <CaptionLines title={title} detail="Too high to hear" isWarning />;
  return <CaptionLines title={title} detail={formatVoiceFrequency(frequencyHz)} />;
}
