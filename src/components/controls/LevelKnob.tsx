import { DEFAULT_LEVEL_DB, type NumberRange } from '@/constants/limits';
import { formatDecibels } from '@/domain/common/format';

import type { AdjustableProps } from './adjustable';
import { Knob } from './Knob';

interface LevelKnobProps extends Omit<AdjustableProps, 'valueText'> {
  /** In dB. */
  range: NumberRange;
  color: string;
  hasCaption?: boolean;
}

export function LevelKnob({ hasCaption = true, ...knobProps }: LevelKnobProps) {
  return (
    <Knob
      step={1}
      defaultValue={DEFAULT_LEVEL_DB}
      valueText={formatDecibels(knobProps.value)}
      caption={hasCaption ? formatDecibels(Math.round(knobProps.value)) : undefined}
      {...knobProps}
    />
  );
}
