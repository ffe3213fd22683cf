import { FlashList } from '@shopify/flash-list';
import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useEffectEvent, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { EmptyState } from '@/components/layout/EmptyState';
import { PageTitle } from '@/components/layout/PageTitle';
import { BrandMark } from '@/components/rings/BrandMark';
import { SPACING } from '@/constants/tokens';
import { createDemoProject } from '@/domain/project/demoProject';
import type { Project } from '@/domain/project/types';
import { useContainerSize } from '@/hooks/useContainerSize';
import { useDialogs } from '@/modals/dialogStore';
import { useComposeStores, useProjects } from '@/store/compose/composeStores';
import { useFontScale } from '@/theme/fontScale';
import { createThemedStyles } from '@/theme/theme';

import { useProjectImport } from '../export/useProjectImport';
import { useComposeNavigation } from '../routes';
import { useProjectOpener } from '../useProjectOpener';
import { ProjectRow } from './ProjectRow';

const ADD_BUTTON_SIZE = 56;
const MIN_COLUMN_WIDTH = 360;
const MIN_HEIGHT_WITH_LARGE_MARK = 520;

export function ProjectListScreen() {
  const styles = useStyles();
  const navigation = useComposeNavigation();
  const dialogs = useDialogs();
  const { projects } = useComposeStores();
  const hasProjects = useProjects((state) => state.summaries.length > 0);
  const [{ width, height }, onLayout] = useContainerSize();
  const showTimeline = () => navigation.navigate('Timeline');
  const { promptForNewProject, openProject } = useProjectOpener(showTimeline);

  function addAndShow(project: Project, message: string) {
    projects.getState().addProject(project);
    showTimeline();
    dialogs.showToast(message);
  }

  const { importProject, isImporting } = useProjectImport((project) =>
    addAndShow(project, `Imported “${project.name}”`),
  );

  function addDemo() {
    // A repeated tap finds the timeline already in front.
    if (!navigation.isFocused()) return;
    addAndShow(createDemoProject(), 'Press play. Touch and hold a clip to move, trim or fade it.');
  }

  const restoreTimeline = useEffectEvent(() => {
    if (projects.getState().session) navigation.navigate('Timeline', { isRestored: true });
  });
  useEffect(() => restoreTimeline(), []);

  return (
    <View onLayout={onLayout} style={styles.fill}>
      <PageTitle title="Compose">
        {hasProjects && <IconButton icon={Sparkles} label="Add the demo piece" onPress={addDemo} />}
        <IconButton
          icon={FileDown}
          label="Import project"
          isDisabled={isImporting}
          onPress={importProject}
        />
      </PageTitle>
      {hasProjects ? (
        <>
          {width > 0 && <ProjectList width={width} onOpen={openProject} />}
          <View style={styles.addButtonFrame}>
            <IconButton
              icon={Plus}
              size={26}
              color="onAccent"
              label="New project"
              onPress={promptForNewProject}
              style={styles.addButton}
            />
          </View>
        </>
      ) : (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          <EmptyState
            illustration={<BrandMark size={height >= MIN_HEIGHT_WITH_LARGE_MARK ? 156 : 84} />}
            title="No projects yet. Create one"
            message="Layer clips from the Lab on up to eight tracks and shape their rate over time."
          >
            <Button title="New project" icon={Plus} onPress={promptForNewProject} />
            <Button
              title="Start from a demo piece"
              icon={Sparkles}
              variant="plain"
              onPress={addDemo}
            />
          </EmptyState>
        </ScrollView>
      )}
    </View>
  );
}

interface ProjectListProps {
  width: number;
  onOpen(projectId: string): Promise<void>;
}

/** The time at which the screen last came to the front, against which dates are worded. */
function useFocusTimeMs(): number {
  const navigation = useComposeNavigation();
  const [timeMs, setTimeMs] = useState(Date.now);
  useEffect(() => navigation.addListener('focus', () => setTimeMs(Date.now())), [navigation]);
  return timeMs;
}

function ProjectList({ width, onOpen }: ProjectListProps) {
  const styles = useStyles();
  const summaries = useProjects((state) => state.summaries);
  const nowMs = useFocusTimeMs();
  const [openingId, setOpeningId] = useState<string | null>(null);
  const columnCount = Math.max(1, Math.floor(width / useFontScale() / MIN_COLUMN_WIDTH));

  async function openProject(projectId: string) {
    setOpeningId(projectId);
    await onOpen(projectId);
    setOpeningId(null);
  }

  return (
    <FlashList
      key={columnCount}
      data={summaries}
      numColumns={columnCount}
      keyExtractor={(summary) => summary.id}
      // A changed project moves to the top, where it should be seen.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.listContent}
      renderItem={({ item }) => (
        <ProjectRow
          summary={item}
          nowMs={nowMs}
          isOpening={item.id === openingId}
          onOpen={() => void openProject(item.id)}
        />
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  emptyContent: { flexGrow: 1 },
  listContent: {
    paddingHorizontal: SPACING.screen - SPACING.gap / 2,
    paddingBottom: ADD_BUTTON_SIZE + 2 * SPACING.card,
  },
  addButtonFrame: { position: 'absolute', right: SPACING.section - 4, bottom: SPACING.card },
  addButton: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: ADD_BUTTON_SIZE / 2,
    backgroundColor: colors.accent,
  },
}));
