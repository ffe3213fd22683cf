import Spline from 'lucide-react-native/icons/spline';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Slider } from '@/components/controls/Slider';
import { Toggle } from '@/components/controls/Toggle';
import { Card } from '@/components/layout/Card';
import { SettingRow } from '@/components/layout/SettingRow';
import { clamp } from '@/domain/common/math';

import { AUTOMATED_PARAMETERS } from '../automatedParameters';
import { useHost, useHostStore } from '../hostStore';

const PARAMETER_OPTIONS = AUTOMATED_PARAMETERS.map(({ address, shortName }) => ({
  value: address as number,
  label: shortName,
}));

/** One host parameter of the selected instance. It also follows the view's edits. */
export function AutomationCard({ style }: { style: StyleProp<ViewStyle> }) {
  const { changeAutomation, setParameterValue } = useHostStore().getState();
  const { address, name, range, step, formatValue } = useHost((state) => state.parameter);
  const value = useHost((state) => state.parameterValue);
  const isSweeping = useHost((state) => state.isSweeping);

  function selectParameter(nextAddress: number) {
    const parameter = AUTOMATED_PARAMETERS.find((other) => other.address === nextAddress);
    changeAutomation({ parameter });
  }

  return (
    <Card title="Automation" icon={Spline} style={style}>
      <SegmentedControl
        label="Automated parameter"
        options={PARAMETER_OPTIONS}
        value={address}
        onChange={selectParameter}
      />
      <View>
        <View style={styles.readout}>
          <AppText variant="detail" color="textSecondary">
            {name}
          </AppText>
          <AppText variant="label" isNumeric>
            {formatValue(value)}
          </AppText>
        </View>
        <Slider
          key={address}
          label="Host parameter"
          value={clamp(value, range)}
          valueText={formatValue(value)}
          range={range}
          step={step}
          onChange={setParameterValue}
        />
        <SettingRow title="Sweep">
          <Toggle
            label="Sweep"
            value={isSweeping}
            onChange={(isOn) => changeAutomation({ isSweeping: isOn })}
          />
        </SettingRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: 3 },
});
