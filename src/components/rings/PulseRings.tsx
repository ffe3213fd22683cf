import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useColors } from '@/theme/theme';

import { AppText } from '../AppText';
import { RingDrawing } from './RingDrawing';
import { getRings, type RingVoice } from './ringGeometry';
import { type Motion, RingFlash, RingHand } from './RingMotion';

/** The width of a digit or colon, in font sizes, with some room to spare. */
const TITLE_CHARACTER_WIDTH = 0.56;
const MIN_LABEL_WIDTH = 44;
const MIN_SUBTITLE_WIDTH = 72;

interface PulseRingsProps {
  voices: readonly RingVoice[];
  baseRateHz: number;
  size: number;
  /** From `usePatchMotion`. */
  motion: Motion;
  /** Shown in the centre, such as "4:5:6" and "Major". */
  title?: string;
  subtitle?: string;
}

/** One ring per voice. Dots flash at each onset, and a tone is a steady ring. */
export function PulseRings({ voices, baseRateHz, size, motion, title, subtitle }: PulseRingsProps) {
  const isMotionReduced = useReducedMotion();
  const rings = getRings(voices, baseRateHz, size, useColors());
  const [innerRing] = rings;
  const outerRing = rings.at(-1);
  if (!innerRing || !outerRing) return null;

  const sharesTurn = rings.every((ring) => ring.baseCycleCount === innerRing.baseCycleCount);
  const hasHand = sharesTurn && !isMotionReduced && rings.some((ring) => ring.toneBlend < 1);
  const labelWidth = innerRing.radius * 1.7;

  return (
    <View
      accessible
      role="img"
      aria-label={['Pulse rings', title, subtitle].filter(Boolean).join(', ')}
      style={[styles.container, { width: size, height: size }]}
    >
      <View style={StyleSheet.absoluteFill}>
        <RingDrawing rings={rings} size={size} hasPolygons />
      </View>
      {title !== undefined && labelWidth > MIN_LABEL_WIDTH && (
        <CenterLabel title={title} subtitle={subtitle} width={labelWidth} maxFontSize={size / 13} />
      )}
      {hasHand && (
        <RingHand
          innerRadius={innerRing.radius}
          outerRadius={outerRing.radius}
          baseCycleCount={innerRing.baseCycleCount}
          motion={motion}
        />
      )}
      {rings.map(
        (ring, index) =>
          ring.toneBlend < 1 &&
          !ring.isMuted && (
            <RingFlash
              key={index}
              {...ring}
              motion={motion}
              hasBloom={!isMotionReduced}
              testID={`ring-flash-${index + 1}`}
            />
          ),
      )}
    </View>
  );
}

interface CenterLabelProps {
  title: string;
  subtitle?: string;
  width: number;
  maxFontSize: number;
}

function CenterLabel({ title, subtitle, width, maxFontSize }: CenterLabelProps) {
  const fittingSize = width / (title.length * TITLE_CHARACTER_WIDTH);
  const fontSize = Math.min(34, Math.max(14, maxFontSize), fittingSize);
  return (
    <View style={[styles.label, { width }]}>
      <AppText
        variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {title}
      </AppText>
      {subtitle !== undefined && width > MIN_SUBTITLE_WIDTH && (
        <AppText variant="caption" color="textSecondary" numberOfLines={1} isCompact>
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  label: { position: 'absolute', alignItems: 'center' },
});
