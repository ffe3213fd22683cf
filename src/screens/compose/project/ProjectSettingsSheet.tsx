import Settings2 from 'lucide-react-native/icons/settings-2';
import { View } from 'react-native';

import { Divider } from '@/components/layout/Divider';
import { BEATS_PER_BAR, TEMPO_RANGE_BPM } from '@/constants/limits';
import { formatNumber } from '@/domain/common/format';
import type { Result } from '@/domain/common/result';
import { MIN_CLIP_BEATS } from '@/domain/project/clipTiming';
import { formatPosition } from '@/domain/project/positions';
import { getMaxBeat } from '@/domain/project/projectLimits';
import { getLastClipEndBeat, setLength, setTempo } from '@/domain/project/projects';
import type { BeatRange, Project } from '@/domain/project/types';
import { useDialogs } from '@/modals/dialogStore';
import { getNameField, getNumberField } from '@/modals/promptPresets';
import { Sheet } from '@/modals/Sheet';
import { getLoop, type ProjectSession } from '@/store/compose/projectSession';
import { useProject, useSelection } from '@/store/compose/sessionHooks';

import { formatProjectDuration } from '../projectList/describeProject';
import { getPositionField } from './positionField';
import { useProjectEdit } from './useProjectEdit';
import { ValueRow } from './ValueRow';

const TEMPO_SUGGESTIONS = ['60', '80', '96', '120', '140'];

interface ProjectSettingsSheetProps {
  session: ProjectSession;
  isOpen: boolean;
  onClose(): void;
}

export function ProjectSettingsSheet({ session, isOpen, onClose }: ProjectSettingsSheetProps) {
  return (
    <Sheet isOpen={isOpen} title="Project" icon={Settings2} onClose={onClose}>
      <ProjectRows session={session} />
      <Divider />
      <LoopRows session={session} />
    </Sheet>
  );
}

function ProjectRows({ session }: { session: ProjectSession }) {
  const dialogs = useDialogs();
  const applyEdit = useProjectEdit(session);
  const project = useProject(session, (present) => present);
  const { name, tempoBpm, lengthBeats } = project;
  const barCount = lengthBeats / BEATS_PER_BAR;

  /** Tries the edit while the prompt is open, so that a refusal shows beside the field. */
  function getEditProps(
    field: ReturnType<typeof getNumberField>,
    change: (value: number) => Result<Project>,
  ) {
    return {
      ...field,
      parse(text: string) {
        const value = field.parse(text);
        return value.ok ? change(value.value) : value;
      },
      onSubmit: (edited: Project) => applyEdit(() => edited),
    };
  }

  const promptForName = () =>
    dialogs.prompt({
      ...getNameField(name),
      title: 'Rename project',
      onSubmit: (newName) =>
        applyEdit((present) => (newName === name ? present : { ...present, name: newName })),
    });

  function promptForTempo() {
    const field = getNumberField(tempoBpm, TEMPO_RANGE_BPM, 'bpm');
    dialogs.prompt({
      ...getEditProps(field, (value) => setTempo(session.getProject(), value)),
      title: 'Tempo',
      label: 'Beats per minute',
      suggestions: TEMPO_SUGGESTIONS,
    });
  }

  function promptForLength() {
    const min = Math.max(1, getLastClipEndBeat(project) / BEATS_PER_BAR);
    const field = getNumberField(
      barCount,
      { min, max: getMaxBeat(project) / BEATS_PER_BAR },
      'bars',
    );
    dialogs.prompt({
      ...getEditProps(field, (value) => setLength(session.getProject(), value * BEATS_PER_BAR)),
      title: 'Length',
      label: 'Bars',
      hint: `${field.hint}. A project holds all its clips and lasts 2 hours at most.`,
    });
  }

  const duration = formatProjectDuration(lengthBeats, tempoBpm);
  const lengthText = `${formatNumber(barCount, 2)} ${barCount === 1 ? 'bar' : 'bars'} • ${duration}`;
  return (
    <View>
      <ValueRow title="Name" value={name} onPress={promptForName} />
      <ValueRow title="Tempo" value={`${formatNumber(tempoBpm, 2)} bpm`} onPress={promptForTempo} />
      <ValueRow title="Length" value={lengthText} onPress={promptForLength} />
    </View>
  );
}

/** Typing an end of the range turns looping on. */
function LoopRows({ session }: { session: ProjectSession }) {
  const dialogs = useDialogs();
  const lengthBeats = useProject(session, (project) => project.lengthBeats);
  const storedRange = useSelection(session, (state) => state.range);
  const range = getLoop(storedRange, true, lengthBeats) ?? { startBeat: 0, endBeat: lengthBeats };

  function getRowProps(title: string, edge: keyof BeatRange, min: number, max: number) {
    const field = getPositionField(range[edge], { min, max });
    const onSubmit = (beat: number) =>
      session.selection.setState({ range: { ...range, [edge]: beat }, isLooping: true });
    const onPress = () => dialogs.prompt({ ...field, title, onSubmit });
    return { title, value: formatPosition(range[edge]), onPress };
  }

  return (
    <View>
      <ValueRow {...getRowProps('Loop start', 'startBeat', 0, range.endBeat - MIN_CLIP_BEATS)} />
      <ValueRow
        {...getRowProps('Loop end', 'endBeat', range.startBeat + MIN_CLIP_BEATS, lengthBeats)}
      />
    </View>
  );
}
