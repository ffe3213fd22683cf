import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import type { Track } from '@/domain/project/types';

interface TrackChipsProps {
  tracks: readonly Track[];
  selectedIndex: number;
  onSelect(track: Track, trackIndex: number): void;
}

export function TrackChips({ tracks, selectedIndex, onSelect }: TrackChipsProps) {
  return (
    <View role="radiogroup" aria-label="Track" style={styles.chips}>
      {tracks.map((track, index) => (
        <Chip
          key={track.id}
          role="radio"
          title={track.name}
          label={track.name}
          isActive={index === selectedIndex}
          onPress={() => onSelect(track, index)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  chip: { maxWidth: '48%' },
});
