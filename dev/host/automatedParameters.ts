import { type NumberRange, PAN_RANGE, VOICE_LEVEL_RANGE_DB } from '@/constants/limits';
import { formatDecibels, formatNumber, formatPan, formatPercent } from '@/domain/common/format';

export interface AutomatedParameter {
  /** From docs/plugin-formats.md. */
  address: number;
  shortName: string;
  name: string;
  range: NumberRange;
  step: number;
  formatValue(value: number): string;
}

/** The parameters that the host's automation card offers. */
export const AUTOMATED_PARAMETERS = [
  {
    address: 102,
    shortName: 'Level',
    name: 'Voice 1 level',
    range: VOICE_LEVEL_RANGE_DB,
    step: 1,
    formatValue: formatDecibels,
  },
  {
    address: 103,
    shortName: 'Pan',
    name: 'Voice 1 pan',
    range: PAN_RANGE,
    step: 0.05,
    formatValue: formatPan,
  },
  {
    address: 0,
    shortName: 'Rate',
    name: 'Rate, when not synced',
    range: { min: 1, max: 440 },
    step: 1,
    formatValue: (rateHz) => `${formatNumber(rateHz)} Hz`,
  },
  {
    address: 1,
    shortName: 'Master',
    name: 'Master',
    range: { min: 0, max: 1 },
    step: 0.01,
    formatValue: formatPercent,
  },
] as const satisfies readonly AutomatedParameter[];
