import { playSelectionHaptic } from '../haptics';
import { Touchable, type TouchableProps } from './Touchable';

interface SwitchTargetProps extends Pick<
  TouchableProps,
  'label' | 'isDisabled' | 'style' | 'children'
> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The behavior of an on/off control: its role, state and haptic. The children draw it. */
export function SwitchTarget({ value, onChange, ...touchableProps }: SwitchTargetProps) {
  function toggleValue() {
    playSelectionHaptic();
    onChange(!value);
  }

  return <Touchable role="switch" isActive={value} onPress={toggleValue} {...touchableProps} />;
}
