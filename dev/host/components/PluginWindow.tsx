import MoveDiagonal from 'lucide-react-native/icons/move-diagonal-2';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/controls/IconButton';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/tokens';
import { clamp } from '@/domain/common/math';
import type { Size } from '@/hooks/useContainerSize';
import { PluginRoot } from '@/screens/plugin/PluginRoot';
import { createThemedStyles } from '@/theme/theme';

import { useHost, useHostStore } from '../hostStore';

export const MIN_WINDOW_SIZE: Size = { width: 320, height: 240 };
const MAX_WINDOW_HEIGHT = 1366;

interface PluginWindowProps {
  instanceId: number;
  /** Applies until the corner is dragged, and again whenever it changes. */
  presetSize: Size;
  maxWidth: number;
}

/** The plug-in's view above a bar that selects, closes and resizes its window. */
export function PluginWindow({ instanceId, presetSize, maxWidth }: PluginWindowProps) {
  const styles = useStyles();
  const { bridge, selectInstance, removeInstance } = useHostStore().getState();
  const isSelected = useHost((state) => state.selectedId === instanceId);
  const isOnlyInstance = useHost((state) => state.instanceIds.length === 1);
  const [resized, setResized] = useState({ from: presetSize, size: presetSize });
  const name = `Overpulse ${instanceId}`;

  const constrainSize = ({ width, height }: Size): Size => ({
    width: clamp(width, { min: MIN_WINDOW_SIZE.width, max: maxWidth }),
    height: clamp(height, { min: MIN_WINDOW_SIZE.height, max: MAX_WINDOW_HEIGHT }),
  });
  const getSize = ({ from, size }: typeof resized) =>
    constrainSize(from === presetSize ? size : presetSize);
  const size = getSize(resized);

  // The windows are centred, so the corner moves by half of a change in width.
  const resizeGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onChange(({ changeX, changeY }) =>
      setResized((previous) => {
        const { width, height } = getSize(previous);
        return { from: presetSize, size: { width: width + 2 * changeX, height: height + changeY } };
      }),
    );

  return (
    <View style={[styles.window, isSelected && !isOnlyInstance && styles.selectedWindow]}>
      <View role="region" aria-label={name} style={size}>
        <PluginRoot module={bridge} instanceId={instanceId} />
      </View>
      <View style={styles.bar}>
        <Touchable
          role="radio"
          label={`Select ${name}`}
          isActive={isSelected}
          onPress={() => selectInstance(instanceId)}
          style={styles.title}
        >
          <View style={[styles.radio, isSelected && styles.checkedRadio]} />
          <AppText variant="label">{name}</AppText>
          <AppText variant="caption" color="textSecondary" isNumeric>
            {Math.round(size.width)} × {Math.round(size.height)}
          </AppText>
        </Touchable>
        {!isOnlyInstance && (
          <IconButton
            icon={X}
            size={18}
            color="textSecondary"
            label={`Remove ${name}`}
            onPress={() => removeInstance(instanceId)}
          />
        )}
        <GestureDetector gesture={resizeGesture}>
          <View testID="resize-handle" style={styles.handle}>
            <Icon icon={MoveDiagonal} size={18} color="textSecondary" />
          </View>
        </GestureDetector>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  window: {
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    boxShadow: `0 0 0 1px ${colors.divider}`,
  },
  selectedWindow: { boxShadow: `0 0 0 1px ${colors.accentText}` },
  bar: { flexDirection: 'row', backgroundColor: colors.surface },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingLeft: SPACING.screen,
  },
  radio: {
    width: 14,
    height: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  checkedRadio: { borderWidth: 4, borderColor: colors.accentText },
  handle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
}));
