import { StyleSheet, View } from 'react-native';

import { clamp, roundToStep } from '@/domain/common/math';

import { LiveText } from '../LiveText';
import { type AdjustableProps, getAdjustableViewProps, useDraggedValue } from './adjustable';
import { type DialScale, KnobDial } from './KnobDial';

interface KnobProps extends AdjustableProps, DialScale {
  color: string;
  /** Shown under the knob. Dragging it scrolls. */
  caption?: string;
}

export function Knob(props: KnobProps) {
  const { value, range, step, defaultValue, originValue, color, caption, onChange } = props;
  const draggedValue = useDraggedValue(props, [defaultValue]);
  const viewProps = getAdjustableViewProps(props, range, (direction) =>
    onChange(clamp(roundToStep(value + direction * step, step), range)),
  );

  return (
    <View style={styles.container}>
      <View {...viewProps}>
        <KnobDial
          draggedValue={draggedValue}
          range={range}
          step={step}
          defaultValue={defaultValue}
          originValue={originValue}
          color={color}
        />
      </View>
      {caption !== undefined && (
        <LiveText
          variant="caption"
          color="textSecondary"
          isCentered
          isCompact
          aria-hidden
          style={styles.caption}
        >
          {caption}
        </LiveText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  // Enlarged text may overhang the knob.
  caption: { width: 60, marginHorizontal: -6, marginTop: -2, pointerEvents: 'none' },
});
