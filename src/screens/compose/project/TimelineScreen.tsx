import { useIsFocused } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { UndoRedoButtons } from '@/components/controls/UndoRedoButtons';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SPACING } from '@/constants/tokens';
import { formatNumber } from '@/domain/common/format';
import { type Size, useContainerSize } from '@/hooks/useContainerSize';
import { useAutosave } from '@/store/autosaveStore';
import { useProjects } from '@/store/compose/composeStores';
import type { ProjectSession } from '@/store/compose/projectSession';
import { useLoop, useProject } from '@/store/compose/sessionHooks';
import { usePlayback } from '@/store/playback/playbackStore';
import { useFontScale } from '@/theme/fontScale';

import { ExportSheet } from '../export/ExportSheet';
import { formatProjectDuration } from '../projectList/describeProject';
import { useComposeNavigation } from '../routes';
import { Timeline } from '../timeline/Timeline';
import { ClipPickerSheet } from './ClipPickerSheet';
import { ClipSettingsSheet } from './ClipSettingsSheet';
import { ProjectSettingsSheet } from './ProjectSettingsSheet';
import { TimelineToolbar } from './TimelineToolbar';
import { useClipActions } from './useClipActions';

const SAVE_STATUS_LABELS = { saved: 'Saved', pending: 'Saving', failed: 'Not saved' };
/** In a lower screen the toolbar moves into the header, if that is wide enough. */
const MIN_HEIGHT_WITH_TOOLBAR_ROW = 480;
const MIN_WIDTH_WITH_INLINE_TOOLBAR = 620;
const MIN_WIDTH_WITH_TOOLBAR_MARGIN = 340;
const MIN_WIDTH_WITH_ONE_TITLE = 384;
const MIN_WIDTH_WITH_ALL_TITLES = 560;

type OpenSheet = 'project' | 'clip' | 'export' | null;

export function TimelineScreen() {
  const session = useProjects((state) => state.session);
  return session && <OpenProject key={session.projectId} session={session} />;
}

function OpenProject({ session }: { session: ProjectSession }) {
  const isFocused = useIsFocused();
  const cue = usePlayback((state) => state.cue);
  const [screenSize, onScreenLayout] = useContainerSize();
  const [timelineSize, onTimelineLayout] = useContainerSize();
  const [openSheet, setOpenSheet] = useState<OpenSheet>(null);
  const [adjustedClipId, setAdjustedClipId] = useState<string | null>(null);
  const clipActions = useClipActions(session, (clipId) => {
    setAdjustedClipId(clipId);
    setOpenSheet('clip');
  });
  const closeSheet = () => setOpenSheet(null);

  useEffect(() => {
    if (isFocused) cue(session.getSource());
  }, [isFocused, cue, session]);

  return (
    <View onLayout={onScreenLayout} style={styles.screen}>
      <TimelineHeader session={session} screenSize={screenSize} onOpenSheet={setOpenSheet} />
      <View onLayout={onTimelineLayout} style={styles.timeline}>
        {timelineSize.width > 0 && (
          <Timeline session={session} size={timelineSize} clipActions={clipActions} />
        )}
      </View>
      <ClipPickerSheet session={session} />
      <ProjectSettingsSheet
        session={session}
        isOpen={openSheet === 'project'}
        onClose={closeSheet}
      />
      <ClipSettingsSheet
        session={session}
        clipId={adjustedClipId}
        isOpen={openSheet === 'clip'}
        onClose={closeSheet}
      />
      <ProjectExportSheet session={session} isOpen={openSheet === 'export'} onClose={closeSheet} />
    </View>
  );
}

interface TimelineHeaderProps {
  session: ProjectSession;
  screenSize: Size;
  onOpenSheet(sheet: OpenSheet): void;
}

function TimelineHeader({ session, screenSize, onOpenSheet }: TimelineHeaderProps) {
  const navigation = useComposeNavigation();
  const name = useProject(session, (project) => project.name);
  const tempoBpm = useProject(session, (project) => project.tempoBpm);
  const lengthBeats = useProject(session, (project) => project.lengthBeats);
  const saveStatus = useAutosave((state) => SAVE_STATUS_LABELS[state.status]);
  const subtitle = `${formatNumber(tempoBpm, 2)} bpm • ${formatProjectDuration(lengthBeats, tempoBpm)} • ${saveStatus}`;

  const width = screenSize.width / useFontScale();
  const isInline =
    screenSize.height < MIN_HEIGHT_WITH_TOOLBAR_ROW && width >= MIN_WIDTH_WITH_INLINE_TOOLBAR;
  const narrowTitleCount = width >= MIN_WIDTH_WITH_ONE_TITLE ? 1 : 0;
  const titleCount = width >= MIN_WIDTH_WITH_ALL_TITLES ? 3 : narrowTitleCount;

  return (
    <>
      <ScreenHeader
        title={name}
        subtitle={subtitle}
        onBack={() => navigation.popTo('ProjectList')}
        titleAction={{
          label: `Project settings: ${name}, ${subtitle}`,
          onPress: () => onOpenSheet('project'),
        }}
      >
        {isInline && (
          <TimelineToolbar session={session} titleCount={0} style={styles.inlineToolbar} />
        )}
        <UndoRedoButtons history={session.history} />
        <IconButton icon={Share} label="Export" onPress={() => onOpenSheet('export')} />
      </ScreenHeader>
      {!isInline && (
        <TimelineToolbar
          session={session}
          titleCount={titleCount}
          style={width < MIN_WIDTH_WITH_TOOLBAR_MARGIN ? styles.narrowToolbar : styles.toolbar}
        />
      )}
    </>
  );
}

interface ProjectExportSheetProps {
  session: ProjectSession;
  isOpen: boolean;
  onClose(): void;
}

function ProjectExportSheet({ session, ...sheetProps }: ProjectExportSheetProps) {
  const project = useProject(session, (present) => present);
  return <ExportSheet project={project} selection={useLoop(session)} {...sheetProps} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  timeline: { flex: 1, marginBottom: SPACING.xs },
  toolbar: { paddingHorizontal: SPACING.screen },
  narrowToolbar: { paddingHorizontal: SPACING.xs },
  inlineToolbar: { marginHorizontal: SPACING.gap },
});
