import Activity from 'lucide-react-native/icons/activity';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { SPACING } from '@/constants/tokens';

import { formatPosition } from '../formatPosition';
import { type MonitorRow, useHost } from '../hostStore';
import { describeMessage, getChannel, getMessageType, NOTE_ON } from '../session/midiMessages';

/** The selected instance's MIDI input and output, newest first. */
export function MonitorCard({ style }: { style: StyleProp<ViewStyle> }) {
  const allRows = useHost((state) => state.monitorRows);
  const selectedId = useHost((state) => state.selectedId);
  const clearMonitor = useHost((state) => state.clearMonitor);
  const rows = allRows.filter((row) => row.instanceId === selectedId);

  const clearButton = (
    <Button
      variant="plain"
      title="Clear"
      label="Clear the MIDI monitor"
      onPress={clearMonitor}
      style={styles.clearButton}
    />
  );
  return (
    <Card title="MIDI monitor" icon={Activity} accessory={clearButton} style={style}>
      <View style={styles.log}>
        {rows.length === 0 ? (
          <AppText variant="detail" color="textSecondary">
            Choose Rhythmic MIDI or Pitched MIDI and play the host, or press a key.
          </AppText>
        ) : (
          <ScrollView role="list" aria-label="MIDI messages">
            {rows.map((row) => (
              <MessageRow key={row.key} row={row} />
            ))}
          </ScrollView>
        )}
      </View>
    </Card>
  );
}

function MessageRow({ row: { beat, direction, bytes } }: { row: MonitorRow }) {
  const isNoteOn = getMessageType(bytes) === NOTE_ON;
  return (
    <View role="listitem" style={styles.row}>
      <AppText variant="caption" color="textSecondary" isNumeric style={styles.position}>
        {formatPosition(beat)}
      </AppText>
      <AppText variant="caption" color="textSecondary" isNumeric style={styles.route}>
        {direction === 'in' ? 'In' : 'Out'} {getChannel(bytes)}
      </AppText>
      <AppText variant="caption" color={isNoteOn ? 'accentText' : 'textPrimary'} numberOfLines={1}>
        {describeMessage(bytes)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  clearButton: { marginVertical: -6 },
  log: { height: 162 },
  row: { flexDirection: 'row', gap: SPACING.xs, paddingVertical: 1 },
  position: { width: 44 },
  route: { width: 42 },
});
