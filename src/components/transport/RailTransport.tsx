import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '@/modals/Sheet';

import { IconButton } from '../controls/IconButton';
import { PlayButton } from '../controls/PlayButton';
import { MasterLevel } from './MasterLevel';
import { SourceLabel } from './TransportBar';
import { useTransportButton } from './useTransport';

/** The transport of a phone in landscape, where a bar would take too much height. */
export function RailTransport() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View testID="transport" style={styles.container}>
      <IconButton
        icon={Volume2}
        size={20}
        color="textSecondary"
        label="Master level"
        onPress={() => setIsSheetOpen(true)}
      />
      <PlayButton isProminent size={48} {...useTransportButton()} />
      <Sheet
        isOpen={isSheetOpen}
        title="Master level"
        icon={Volume2}
        onClose={() => setIsSheetOpen(false)}
      >
        <SourceLabel />
        <MasterLevel />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
});
