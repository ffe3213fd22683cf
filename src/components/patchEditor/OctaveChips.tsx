import { StyleSheet } from 'react-native';

import { Chip } from '../controls/Chip';

interface OctaveChipsProps {
  canHalve: boolean;
  canDouble: boolean;
  onMultiply(factor: number): void;
}

export function OctaveChips({ canHalve, canDouble, onMultiply }: OctaveChipsProps) {
  return (
    <>
      <Chip
        title="÷2"
        label="Halve the rate"
        isDisabled={!canHalve}
        onPress={() => onMultiply(0.5)}
        style={styles.chip}
      />
      <Chip
        title="×2"
        label="Double the rate"
        isDisabled={!canDouble}
        onPress={() => onMultiply(2)}
        style={styles.chip}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1 },
});
