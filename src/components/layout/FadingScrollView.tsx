import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useRef, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { createStore } from 'zustand';

import { SPACING } from '@/constants/tokens';
import { addAlpha, useColors } from '@/theme/theme';

import { ScrollViewportContext } from './scrollViewport';

const FADE_HEIGHT = SPACING.screen;
const SCROLL_EVENT_INTERVAL_MS = 16;
/** Each report makes every `VirtualizedRow` measure itself. */
const MIN_REPORTED_SCROLL_DISTANCE = 48;

interface FadingScrollViewProps {
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A column of cards that fades into the background at its lower edge, and that a knob's drag does not scroll. */
export function FadingScrollView({ contentStyle, children }: FadingScrollViewProps) {
  const { background } = useColors();
  const contentRef = useRef<View>(null);
  const [position] = useState(() =>
    createStore(() => ({ offsetY: 0, viewportHeight: 0, contentHeight: 0 })),
  );

  function reportOffset(offsetY: number) {
    const distance = Math.abs(offsetY - position.getState().offsetY);
    if (distance >= MIN_REPORTED_SCROLL_DISTANCE) position.setState({ offsetY });
  }

  return (
    <View style={styles.container}>
      <ScrollView
        onLayout={({ nativeEvent }) =>
          position.setState({ viewportHeight: nativeEvent.layout.height })
        }
        onContentSizeChange={(_width, contentHeight) => position.setState({ contentHeight })}
        onScroll={({ nativeEvent }) => reportOffset(nativeEvent.contentOffset.y)}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        showsVerticalScrollIndicator={false}
      >
        <View ref={contentRef} collapsable={false} style={[styles.content, contentStyle]}>
          <ScrollViewportContext value={{ contentRef, position }}>{children}</ScrollViewportContext>
        </View>
      </ScrollView>
      <LinearGradient colors={[addAlpha(background, 0), background]} style={styles.fade} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { gap: SPACING.gap, paddingBottom: FADE_HEIGHT },
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: FADE_HEIGHT,
    pointerEvents: 'none',
  },
});
