import Minus from 'lucide-react-native/icons/minus';
import Piano from 'lucide-react-native/icons/piano';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/controls/Chip';
import { Card } from '@/components/layout/Card';
import { COLORS, RADIUS, SPACING } from '@/constants/tokens';
import { formatNote } from '@/domain/music/notes';
import { createThemedStyles } from '@/theme/theme';

import { useHost } from '../hostStore';
import { CONTROL_CHANGE, NOTE_OFF, NOTE_ON, SUSTAIN_CONTROLLER } from '../session/midiMessages';

const SEMITONES_PER_OCTAVE = 12;
const C3_NOTE = 48;
const MAX_FIRST_NOTE = 108;
const VELOCITY = 100;
const WHITE_KEY_SEMITONES = [0, 2, 4, 5, 7, 9, 11, 12];
const BLACK_KEY_SEMITONES = [1, 3, 6, 8, 10];
const WHITE_KEY_PERCENT = 100 / WHITE_KEY_SEMITONES.length;
const BLACK_KEY_PERCENT = 9;

function getBlackKeyLeftPercent(semitones: number): number {
  return WHITE_KEY_SEMITONES.indexOf(semitones + 1) * WHITE_KEY_PERCENT - BLACK_KEY_PERCENT / 2;
}

/** One octave, which plays the selected instance on channel 1. */
export function KeyboardCard({ style }: { style: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const [firstNote, setFirstNote] = useState(C3_NOTE);
  const [isSustained, setIsSustained] = useState(false);
  useHeldMessage(isSustained, CONTROL_CHANGE, SUSTAIN_CONTROLLER);

  return (
    <Card title="Keyboard" icon={Piano} style={style}>
      <View style={styles.keys}>
        {WHITE_KEY_SEMITONES.map((semitones) => (
          <Key key={semitones} note={firstNote + semitones} style={styles.whiteKey} />
        ))}
        {BLACK_KEY_SEMITONES.map((semitones) => (
          <Key
            key={semitones}
            note={firstNote + semitones}
            style={[styles.blackKey, { left: `${getBlackKeyLeftPercent(semitones)}%` }]}
          />
        ))}
      </View>
      <View style={styles.controls}>
        <Chip
          icon={Minus}
          label="Keyboard octave down"
          isDisabled={firstNote === 0}
          onPress={() => setFirstNote(firstNote - SEMITONES_PER_OCTAVE)}
        />
        <Chip
          icon={Plus}
          label="Keyboard octave up"
          isDisabled={firstNote === MAX_FIRST_NOTE}
          onPress={() => setFirstNote(firstNote + SEMITONES_PER_OCTAVE)}
        />
        <Chip
          role="switch"
          title="Sustain"
          label="Sustain"
          isActive={isSustained}
          onPress={() => setIsSustained(!isSustained)}
          style={styles.sustain}
        />
      </View>
    </Card>
  );
}

/** Holds a note or a pedal down. It is released, too, when the octave or the instance changes. */
function useHeldMessage(isHeld: boolean, type: number, number: number): void {
  const instanceId = useHost((state) => state.selectedId);
  const sendMidi = useHost((state) => state.sendMidi);
  useEffect(() => {
    if (!isHeld) return;
    sendMidi(instanceId, [type, number, VELOCITY]);
    return () => sendMidi(instanceId, [type === NOTE_ON ? NOTE_OFF : type, number, 0]);
  }, [isHeld, type, number, instanceId, sendMidi]);
}

/** Uses pointer events, since the responder system tracks only one finger. */
function Key({ note, style }: { note: number; style: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const [isPressed, setIsPressed] = useState(false);
  useHeldMessage(isPressed, NOTE_ON, note);
  const releaseKey = () => setIsPressed(false);

  return (
    <View
      role="button"
      aria-label={`Key ${formatNote(note)}`}
      onPointerDown={() => setIsPressed(true)}
      onPointerUp={releaseKey}
      onPointerCancel={releaseKey}
      onPointerLeave={releaseKey}
      style={[styles.key, style, isPressed && styles.pressedKey]}
    >
      {note % SEMITONES_PER_OCTAVE === 0 && (
        <AppText variant="caption" color="onAccent" selectable={false}>
          {formatNote(note)}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  keys: { flexDirection: 'row', flexGrow: 1, minHeight: 110 },
  key: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: SPACING.xs,
    borderBottomLeftRadius: RADIUS.control - 3,
    borderBottomRightRadius: RADIUS.control - 3,
  },
  // The keys have the same colours in both schemes.
  whiteKey: { flex: 1, marginHorizontal: 1, backgroundColor: COLORS.light.surfaceRaised },
  blackKey: {
    position: 'absolute',
    width: `${BLACK_KEY_PERCENT}%`,
    height: '58%',
    backgroundColor: COLORS.dark.surfaceInset,
  },
  pressedKey: { backgroundColor: colors.accent },
  controls: { flexDirection: 'row', gap: SPACING.gap },
  sustain: { flex: 1 },
}));
