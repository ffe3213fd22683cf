import { PAN_RANGE } from '@/constants/limits';
import { describePan, formatPan } from '@/domain/common/format';

import type { AdjustableProps } from './adjustable';
import { Knob } from './Knob';

interface PanKnobProps extends Omit<AdjustableProps, 'valueText'> {
  color: string;
  hasCaption?: boolean;
}

export function PanKnob({ hasCaption = true, ...knobProps }: PanKnobProps) {
  return (
    <Knob
      range={PAN_RANGE}
      step={0.05}
      defaultValue={0}
      originValue={0}
      valueText={describePan(knobProps.value)}
      caption={hasCaption ? formatPan(knobProps.value) : undefined}
      {...knobProps}
    />
  );
}
