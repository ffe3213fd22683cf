import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { SPACING } from '@/constants/tokens';
import { formatDuration } from '@/domain/common/format';
import { getRatePosition } from '@/domain/music/rateScale';
import { describePatchRate } from '@/domain/patch/patches';
import type { RateCurvePoint } from '@/domain/patch/types';
import {
  selectRateHz,
  usePatchEditor,
  usePatchEditorStore,
} from '@/store/patchEditor/patchEditorStore';
import { useColors } from '@/theme/theme';

import { AppText } from '../AppText';
import { IconButton } from '../controls/IconButton';
import { Divider } from '../layout/Divider';

const GRAPH_WIDTH = 72;
const GRAPH_HEIGHT = 32;
const GRAPH_PADDING = 2;

/** Shows the patch's rate curve, if it has one, with Replay and Clear. */
export function RateCurveRow() {
  const store = usePatchEditorStore();
  const rateCurve = usePatchEditor((state) => state.patch.rateCurve);
  const description = usePatchEditor(({ patch }) => patch.rateCurve && describePatchRate(patch));
  if (!rateCurve) return null;

  const durationSeconds = rateCurve.at(-1)?.timeSeconds ?? 0;
  const clearCurve = () => store.getState().setRate(selectRateHz(store.getState()));
  return (
    <View style={styles.container}>
      <Divider />
      <View style={styles.row}>
        <CurveGraph curve={rateCurve} durationSeconds={durationSeconds} />
        <View style={styles.text}>
          <AppText variant="label">Rate curve</AppText>
          <AppText variant="caption" color="textSecondary">
            {`${description} • ${formatDuration(Math.round(durationSeconds))}`}
          </AppText>
        </View>
        <IconButton
          icon={RotateCcw}
          size={20}
          color="accentText"
          label="Replay rate curve"
          onPress={store.getState().replayCurve}
        />
        <IconButton
          icon={X}
          size={20}
          color="textSecondary"
          label="Clear rate curve"
          onPress={clearCurve}
        />
      </View>
    </View>
  );
}

function CurveGraph(props: { curve: readonly RateCurvePoint[]; durationSeconds: number }) {
  const { curve, durationSeconds } = props;
  const colors = useColors();
  const positions = curve.map((point) => getRatePosition(point.rateHz));
  const lowest = Math.min(...positions);
  const span = Math.max(...positions) - lowest || 1;
  const getY = (rateHz: number) => GRAPH_HEIGHT * (1 - (getRatePosition(rateHz) - lowest) / span);
  const points = curve.map(
    (point) =>
      `${(GRAPH_WIDTH * point.timeSeconds) / (durationSeconds || 1)},${getY(point.rateHz)}`,
  );
  const heldStart = `0,${getY(curve[0]?.rateHz ?? 0)}`;

  return (
    <Svg
      width={GRAPH_WIDTH}
      height={GRAPH_HEIGHT}
      viewBox={`${-GRAPH_PADDING} ${-GRAPH_PADDING} ${GRAPH_WIDTH + 2 * GRAPH_PADDING} ${GRAPH_HEIGHT + 2 * GRAPH_PADDING}`}
    >
      <Polyline
        points={[heldStart, ...points].join(' ')}
        fill="none"
        stroke={colors.accentText}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, marginTop: SPACING.xs, marginBottom: -SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.gap },
  text: { flex: 1, marginLeft: SPACING.screen },
});
