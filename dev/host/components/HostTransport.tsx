import Circle from 'lucide-react-native/icons/circle';
import Repeat from 'lucide-react-native/icons/repeat';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/controls/Chip';
import { PlayButton } from '@/components/controls/PlayButton';
import { Slider } from '@/components/controls/Slider';
import { Toggle } from '@/components/controls/Toggle';
import { TEMPO_RANGE_BPM } from '@/constants/limits';
import { SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/theme/theme';

import { formatPosition } from '../formatPosition';
import { useHost, useHostStore } from '../hostStore';

export function HostTransport() {
  const styles = useStyles();
  const { play, stop, record, changeTransport } = useHostStore().getState();
  const isPlaying = useHost((state) => state.isPlaying);
  const isRecording = useHost((state) => state.recorderActivity === 'recording');
  const { tempoBpm, reportsTempo, isLooping } = useHost((state) => state.transport);
  const position = useHost((state) => formatPosition(state.beat));

  return (
    <View style={styles.bar}>
      <View style={[styles.group, styles.transport]}>
        <PlayButton
          subject="host"
          isProminent
          isPlaying={isPlaying}
          onPress={isPlaying ? stop : play}
        />
        <Chip
          icon={Circle}
          color="error"
          label={isRecording ? 'Stop recording' : 'Record MIDI'}
          isActive={isRecording}
          onPress={isRecording ? stop : record}
        />
        <Chip
          icon={Repeat}
          role="switch"
          label="Loop one bar"
          isActive={isLooping}
          onPress={() => changeTransport({ isLooping: !isLooping })}
        />
        <View style={styles.position}>
          <AppText variant="heading" isNumeric testID="host-position">
            {position}
          </AppText>
          <AppText variant="caption" color="textSecondary" role="heading">
            Simulated host
          </AppText>
        </View>
      </View>
      <View style={[styles.group, styles.tempo]}>
        <Toggle
          label="Send the tempo"
          value={reportsTempo}
          onChange={(value) => changeTransport({ reportsTempo: value })}
        />
        <AppText variant="label" isNumeric style={styles.tempoText}>
          {reportsTempo ? `${tempoBpm} bpm` : 'No tempo'}
        </AppText>
        <Slider
          label="Host tempo"
          value={tempoBpm}
          valueText={`${tempoBpm} bpm`}
          range={TEMPO_RANGE_BPM}
          step={1}
          onChange={(value) => changeTransport({ tempoBpm: value, reportsTempo: true })}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.section,
    paddingHorizontal: SPACING.screen,
    paddingVertical: 6,
    backgroundColor: colors.surface,
  },
  group: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  transport: { flexGrow: 6 },
  position: { marginLeft: SPACING.xs },
  tempo: { flexGrow: 1, flexBasis: 280 },
  tempoText: { width: 70 },
  slider: { flex: 1 },
}));
