import { useShallow } from 'zustand/react/shallow';

import {
  CaptionLines,
  VoiceCaption,
  type VoiceCaptionProps,
} from '@/components/patchEditor/VoiceCaption';
import { VoiceList } from '@/components/patchEditor/VoiceList';
import { formatNote } from '@/domain/music/notes';
import { formatVoiceFrequency, getRateReadout } from '@/domain/music/rates';
import { getRatioValue } from '@/domain/music/ratios';
import type { OutputMode, VoiceFlag } from '@/plugin/types';
import { usePlugin } from '@/store/plugin/pluginStore';

const FLAG_MESSAGES: Record<Exclude<VoiceFlag, 'none'>, string> = {
  tooFast: 'Too fast for rhythmic MIDI',
  tooSlow: 'Too slow for pitched MIDI',
  tooHigh: 'Too high for MIDI',
};

function describeOutput(outputMode: OutputMode, frequencyHz: number, note: number): string {
  if (outputMode === 'pitchedMidi') return formatVoiceFrequency(frequencyHz);
  return `${formatNote(note)} • ${getRateReadout(frequencyHz).value}/s`;
}

/** A strip's channel and note, as the processor reports them, or why it sends nothing. */
function MidiVoiceCaption({ voice, index }: VoiceCaptionProps) {
  const outputMode = usePlugin((state) => state.settings.outputMode);
  const baseRateHz = usePlugin((state) => state.status?.baseRateHz);
  const status = usePlugin(useShallow((state) => state.status?.voices[index]));
  if (outputMode === 'internal' || !status || baseRateHz === undefined) {
    return <VoiceCaption voice={voice} index={index} baseRateHz={baseRateHz} />;
  }

  const title = `Channel ${status.channel}`;
  if (voice.muted) return <CaptionLines title={title} detail="Muted" />;
  if (status.flag !== 'none')
    return <CaptionLines title={title} detail={FLAG_MESSAGES[status.flag]} isWarning />;
  const frequencyHz = baseRateHz * getRatioValue(voice);
  const detail = status.note === null ? '' : describeOutput(outputMode, frequencyHz, status.note);
  return <CaptionLines title={title} detail={detail} />;
}

export function PluginVoiceList() {
  return <VoiceList Caption={MidiVoiceCaption} />;
}
