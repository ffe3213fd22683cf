import Gauge from 'lucide-react-native/icons/gauge';

import { MULTIPLIER_RANGE } from '@/constants/limits';
import { createId } from '@/domain/common/id';
import { getMaxBeat } from '@/domain/project/projectLimits';
import {
  addRatePoint,
  getMultiplier,
  moveRatePoint,
  parseMultiplier,
  removeRatePoint,
  setRatePointBeat,
} from '@/domain/project/rateLane';
import type { RatePoint } from '@/domain/project/types';
import { useDialogs } from '@/modals/dialogStore';
import { getNumberField } from '@/modals/promptPresets';
import type { ProjectSession } from '@/store/compose/projectSession';

import { getPositionField } from './positionField';
import { useProjectEdit } from './useProjectEdit';

/** An octave down, no change, and a major third, a fifth, and one and two octaves up. */
const MULTIPLIER_SUGGESTIONS = ['0.5', '1', '1.25', '1.5', '2', '4'];

export function useRatePointActions(session: ProjectSession) {
  const dialogs = useDialogs();
  const applyEdit = useProjectEdit(session);

  function addPoint(point: RatePoint) {
    const isAdded = applyEdit((project) => addRatePoint(project, point));
    if (isAdded) session.selection.setState({ selectedId: point.id });
  }

  function addAtPlayhead() {
    const beat = session.getPlayheadBeat();
    addPoint({
      id: createId(),
      beat,
      multiplier: getMultiplier(session.getProject().ratePoints, beat),
    });
  }

  function promptForMultiplier(point: RatePoint) {
    dialogs.prompt({
      ...getNumberField(point.multiplier, MULTIPLIER_RANGE),
      title: 'Rate point',
      icon: Gauge,
      label: 'Multiplier',
      initialText: String(point.multiplier),
      suggestions: MULTIPLIER_SUGGESTIONS,
      parse: parseMultiplier,
      onSubmit: (multiplier) =>
        applyEdit((project) => moveRatePoint(project, point.id, { ...point, multiplier })),
    });
  }

  function promptForPosition(point: RatePoint) {
    dialogs.prompt({
      ...getPositionField(point.beat, { min: 0, max: getMaxBeat(session.getProject()) }),
      title: 'Rate point',
      icon: Gauge,
      onSubmit: (beat) => applyEdit((project) => setRatePointBeat(project, point, beat)),
    });
  }

  function removePoint(point: RatePoint) {
    applyEdit((project) => removeRatePoint(project, point.id));
    session.selection.setState({ selectedId: null });
  }

  return { addPoint, addAtPlayhead, promptForMultiplier, promptForPosition, removePoint };
}
