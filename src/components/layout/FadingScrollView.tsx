import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { SPACING } from '@/constants/tokens';
import { addAlpha, useColors } from '@/theme/theme';

const FADE_HEIGHT = SPACING.screen;

interface FadingScrollViewProps {
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A column of cards that fades into the background at its lower edge, and that a knob's drag does not scroll. */
export function FadingScrollView({ contentStyle, children }: FadingScrollViewProps) {
  const { background } = useColors();
  return (
    <View style={styles.container}>
      <ScrollView
        contentContainerStyle={[styles.content, contentStyle]}
        showsVerticalScrollIndicator={false}
      >
        {children}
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
