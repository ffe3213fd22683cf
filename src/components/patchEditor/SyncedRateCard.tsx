import { PULSES_PER_BEAT_RANGE } from '@/constants/limits';
import { formatNumber } from '@/domain/common/format';
import { isInRange } from '@/domain/common/math';
import {
  getNearestPulsesPerBeat,
  getSyncedRateHz,
  stepPulsesPerBeat,
} from '@/domain/music/pulsesPerBeat';
import { formatRate } from '@/domain/music/rates';
import { useDialogs } from '@/modals/dialogStore';
import { getPulsesPerBeatField } from '@/modals/promptPresets';
import { usePatchEditorStore } from '@/store/patchEditor/patchEditorStore';

import { RateReadout } from '../controls/RateReadout';
import { RateSlider } from '../controls/RateSlider';
import { OctaveChips } from './OctaveChips';
import { RateCardLayout } from './RateCardLayout';

interface SyncedRateCardProps {
  pulsesPerBeat: number;
  tempoBpm: number;
  onChange(pulsesPerBeat: number): void;
}

/** Takes the rate card's role for a patch that follows a tempo. */
export function SyncedRateCard({ pulsesPerBeat, tempoBpm, onChange }: SyncedRateCardProps) {
  const dialogs = useDialogs();
  const { beginGesture, endGesture } = usePatchEditorStore().getState();
  const rateHz = getSyncedRateHz(pulsesPerBeat, tempoBpm);
  const value = formatNumber(pulsesPerBeat, 3);

  function promptForValue() {
    dialogs.prompt({
      ...getPulsesPerBeatField(pulsesPerBeat),
      title: 'Pulses per beat',
      onSubmit: onChange,
    });
  }

  return (
    <RateCardLayout
      readout={<RateReadout value={value} unit="per beat" onPress={promptForValue} />}
      buttons={
        <OctaveChips
          canHalve={isInRange(pulsesPerBeat / 2, PULSES_PER_BEAT_RANGE)}
          canDouble={isInRange(pulsesPerBeat * 2, PULSES_PER_BEAT_RANGE)}
          onMultiply={(factor) => onChange(pulsesPerBeat * factor)}
        />
      }
    >
      <RateSlider
        label="Pulses per beat"
        value={rateHz}
        valueText={`${value} per beat, ${formatRate(rateHz)}`}
        hasDetents={false}
        onChange={(nextRateHz) => onChange(getNearestPulsesPerBeat(nextRateHz, tempoBpm))}
        onStep={(direction) => onChange(stepPulsesPerBeat(pulsesPerBeat, direction))}
        onGestureStart={beginGesture}
        onGestureEnd={endGesture}
      />
    </RateCardLayout>
  );
}
