import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useEffect, useState } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { getEngineKey } from '@/audio/keys';
import { IconButton } from '@/components/controls/IconButton';
import { UndoRedoButtons } from '@/components/controls/UndoRedoButtons';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { PatchEditor } from '@/components/patchEditor/PatchEditor';
import { SyncedRateCard } from '@/components/patchEditor/SyncedRateCard';
import { RATE_RANGE_HZ } from '@/constants/limits';
import { type ClipLocation, setPulsesPerBeat } from '@/domain/project/clipEdits';
import { getTempoRateHz } from '@/domain/project/clipPhase';
import { formatBarAndBeat } from '@/domain/project/time';
import type { Clip } from '@/domain/project/types';
import { usePatchMotion } from '@/hooks/usePlaybackMotion';
import { useDialogs } from '@/modals/dialogStore';
import { createClipDocument } from '@/store/compose/clipDocument';
import { useProjects } from '@/store/compose/composeStores';
import type { ProjectSession } from '@/store/compose/projectSession';
import { useProject } from '@/store/compose/sessionHooks';
import {
  createPlayableEditor,
  type PlayableEditor,
} from '@/store/patchEditor/createPlayableEditor';
import { PatchEditorContext } from '@/store/patchEditor/patchEditorStore';
import { usePlaybackStore } from '@/store/playback/playbackStore';

import { ClipSettingsSheet } from '../project/ClipSettingsSheet';
import { useClipLocation } from '../project/useSelectedItem';
import { type ComposeStackParamList, useComposeNavigation } from '../routes';

const getAuditionSourceId = (clip: Clip) => `clip:${clip.id}`;

export function ClipEditorScreen({
  route,
}: NativeStackScreenProps<ComposeStackParamList, 'ClipEditor'>) {
  const session = useProjects((state) => state.session);
  const { clipId } = route.params;
  return session && <ClipGuard key={clipId} session={session} clipId={clipId} />;
}

/** Returns to the timeline when an undo removes the clip. */
function ClipGuard({ session, clipId }: { session: ProjectSession; clipId: string }) {
  const navigation = useComposeNavigation();
  const location = useClipLocation(session, clipId);
  const isGone = location === null;
  useEffect(() => {
    if (isGone) navigation.popTo('Timeline');
  }, [isGone, navigation]);
  return location && <ClipEditor session={session} location={location} />;
}

/** An editor that can also play the clip alone. It lasts as long as the screen. */
function usePlayableEditor(session: ProjectSession, clip: Clip): PlayableEditor {
  const playback = usePlaybackStore();
  const { showToast } = useDialogs();
  const [playableEditor] = useState(() =>
    createPlayableEditor({
      patchDocument: createClipDocument(session, clip, showToast),
      playback,
      sourceId: getAuditionSourceId(clip),
      origin: 'Clip',
    }),
  );
  useEffect(() => playableEditor.dispose, [playableEditor]);
  return playableEditor;
}

function ClipEditor({ session, location }: { session: ProjectSession; location: ClipLocation }) {
  const { clip, track } = location;
  const navigation = useComposeNavigation();
  const isFocused = useIsFocused();
  const { cue, release } = usePlaybackStore().getState();
  const playableEditor = usePlayableEditor(session, clip);
  const tempoBpm = useProject(session, (project) => project.tempoBpm);
  const { edit } = session.history.getState();
  const [areSettingsOpen, setAreSettingsOpen] = useState(false);

  const tempoRateHz = getTempoRateHz(clip, tempoBpm) ?? undefined;
  // The tempo can give a rate below a patch's range, which only the project can play.
  const canPlayAlone = tempoRateHz === undefined || tempoRateHz >= RATE_RANGE_HZ.min;
  const auditionSourceId = getAuditionSourceId(clip);
  const auditionMotion = usePatchMotion(isFocused ? auditionSourceId : null);
  const projectMotion = usePatchMotion(isFocused ? session.sourceId : null, getEngineKey(clip.id));
  const motion = useDerivedValue(() => auditionMotion.get() ?? projectMotion.get());

  useEffect(() => {
    if (!canPlayAlone) release(auditionSourceId);
    if (isFocused) cue(canPlayAlone ? playableEditor.getSource() : session.getSource());
  }, [canPlayAlone, auditionSourceId, isFocused, cue, release, playableEditor, session]);

  const { pulsesPerBeat } = clip;
  const rateCard =
    pulsesPerBeat === undefined ? undefined : (
      <SyncedRateCard
        pulsesPerBeat={pulsesPerBeat}
        tempoBpm={tempoBpm}
        onChange={(value) => edit((project) => setPulsesPerBeat(project, clip.id, value))}
      />
    );

  return (
    <PatchEditorContext value={playableEditor.editor}>
      <ScreenHeader
        title={clip.patch.name}
        subtitle={`${track.name} • ${formatBarAndBeat(clip.startBeat)}`}
        onBack={() => navigation.popTo('Timeline')}
      >
        <UndoRedoButtons history={session.history} />
        <IconButton
          icon={SlidersHorizontal}
          label="Adjust clip"
          onPress={() => setAreSettingsOpen(true)}
        />
      </ScreenHeader>
      <PatchEditor motion={motion} rateCard={rateCard} syncedRateHz={tempoRateHz} />
      <ClipSettingsSheet
        session={session}
        clipId={clip.id}
        isOpen={areSettingsOpen}
        onClose={() => setAreSettingsOpen(false)}
      />
    </PatchEditorContext>
  );
}
