import { getIntervalName } from '@/domain/music/intervals';
import { formatVoiceFrequency, isTooHighToHear } from '@/domain/music/rates';
import { getRatioValue } from '@/domain/music/ratios';
import type { Voice } from '@/domain/patch/types';
import { selectRateHz, usePatchEditor } from '@/store/patchEditor/patchEditorStore';
import { useFontScale } from '@/theme/fontScale';

import { AppText } from '../AppText';
import { LiveText } from '../LiveText';

/** Holds the widest rate, such as "19.9 pulses/s". */
const MIN_DETAIL_WIDTH = 82;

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
  const detailStyle = { flexGrow: 1, minWidth: MIN_DETAIL_WIDTH * useFontScale() };
  return (
    <>
      <AppText variant="label">{title}</AppText>
      {isWarning ? (
        <AppText variant="caption" color="error">
          {detail}
        </AppText>
      ) : (
        <LiveText variant="caption" color="textSecondary" style={detailStyle}>
          {detail}
        </LiveText>
      )}
    </>
  );
}

/** A strip's interval name, and its pulse rate or note. */
export function VoiceCaption({ voice, baseRateHz }: VoiceCaptionProps) {
  const rateHz = usePatchEditor((state) => baseRateHz ?? selectRateHz(state));
  const frequencyHz = rateHz * getRatioValue(voice);
  const sampleRate = usePatchEditor((state) => state.sampleRate);
  const title = getIntervalName(voice);
  if (voice.muted) return <CaptionLines title={title} detail="Muted" />;
  if (isTooHighToHear(frequencyHz, sampleRate))
    return <CaptionLines title={title} detail="Too high to hear" isWarning />;
  return <CaptionLines title={title} detail={formatVoiceFrequency(frequencyHz)} />;
}
