import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { SPACING } from '@/constants/tokens';
import { type Size, useContainerSize } from '@/hooks/useContainerSize';

import { useHost } from '../hostStore';
import { MIN_WINDOW_SIZE, PluginWindow } from './PluginWindow';

const MAX_INSTANCE_COUNT = 2;

/** A window is never wider than the page. */
const WINDOW_SIZES = {
  Small: MIN_WINDOW_SIZE,
  Phone: { width: 390, height: 600 },
  Wide: { width: Infinity, height: 410 },
  Tablet: { width: 1024, height: 700 },
} satisfies Record<string, Size>;

type SizeName = keyof typeof WINDOW_SIZES;

const SIZE_OPTIONS = (Object.keys(WINDOW_SIZES) as SizeName[]).map((value) => ({
  value,
  label: value,
}));

export function PluginWindows() {
  const instanceIds = useHost((state) => state.instanceIds);
  const addInstance = useHost((state) => state.addInstance);
  const [sizeName, setSizeName] = useState<SizeName>('Wide');
  const [{ width: pageWidth }, onLayout] = useContainerSize();
  const maxWidth = Math.max(pageWidth - 2 * SPACING.screen, MIN_WINDOW_SIZE.width);

  return (
    <View onLayout={onLayout}>
      <View style={styles.toolbar}>
        <SegmentedControl
          label="Window size"
          options={SIZE_OPTIONS}
          value={sizeName}
          onChange={setSizeName}
          style={styles.sizes}
        />
        <Button
          variant="plain"
          icon={Plus}
          title="Instance"
          label="Add an instance"
          isDisabled={instanceIds.length >= MAX_INSTANCE_COUNT}
          onPress={addInstance}
        />
      </View>
      <View style={styles.windows}>
        {pageWidth > 0 &&
          instanceIds.map((instanceId) => (
            <PluginWindow
              key={instanceId}
              instanceId={instanceId}
              presetSize={WINDOW_SIZES[sizeName]}
              maxWidth={maxWidth}
            />
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.xs,
  },
  sizes: { flex: 1, maxWidth: 300, marginLeft: -SPACING.xs },
  windows: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: SPACING.screen,
  },
});
