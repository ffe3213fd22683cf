import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/controls/IconButton';
import { Touchable } from '@/components/controls/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/tokens';
import type { ProjectSummary } from '@/domain/project/summary';
import { useDialogs } from '@/modals/dialogStore';
import { getNameField } from '@/modals/promptPresets';
import { useComposeStores } from '@/store/compose/composeStores';
import { createThemedStyles, useColors } from '@/theme/theme';

import { READ_FAILURE_MESSAGE } from '../useProjectOpener';
import { describeProject } from './describeProject';
import { ProjectMiniature } from './ProjectMiniature';

interface ProjectRowProps {
  summary: ProjectSummary;
  nowMs: number;
  isOpening: boolean;
  onOpen(): void;
}

function useProjectMenu({ id, name }: ProjectSummary): () => void {
  const dialogs = useDialogs();
  const { renameProject, duplicateProject, deleteProject } = useComposeStores().projects.getState();
  const reportFailure = () => dialogs.showToast(READ_FAILURE_MESSAGE);

  const promptForName = () =>
    dialogs.prompt({
      ...getNameField(name),
      title: 'Rename project',
      onSubmit: (newName) => renameProject(id, newName).catch(reportFailure),
    });
  const confirmDeletion = () =>
    dialogs.confirm({
      title: `Delete “${name}”?`,
      message: 'Its tracks, clips and rate points are deleted with it. This can’t be undone.',
      confirmTitle: 'Delete project',
      onConfirm: () => deleteProject(id),
    });

  return () =>
    dialogs.showMenu({
      title: name,
      actions: [
        { title: 'Rename', icon: Pencil, onPress: promptForName },
        {
          title: 'Duplicate',
          icon: Copy,
          onPress: () => duplicateProject(id).catch(reportFailure),
        },
        { title: 'Delete', icon: Trash, isDestructive: true, onPress: confirmDeletion },
      ],
    });
}

export function ProjectRow({ summary, nowMs, isOpening, onOpen }: ProjectRowProps) {
  const styles = useStyles();
  const { accentText } = useColors();
  const showMenu = useProjectMenu(summary);
  const description = describeProject(summary, nowMs);
  return (
    <View style={styles.row}>
      <Touchable
        label={`Open ${summary.name}`}
        hint={description}
        onPress={onOpen}
        style={styles.main}
      >
        <ProjectMiniature blocks={summary.blocks} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {summary.name}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {description}
          </AppText>
        </View>
      </Touchable>
      {isOpening ? (
        <ActivityIndicator aria-label="Opening" color={accentText} style={styles.spinner} />
      ) : (
        <IconButton icon={EllipsisVertical} label={`${summary.name} options`} onPress={showMenu} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    margin: SPACING.gap / 2,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.screen,
    padding: 10,
    paddingRight: 0,
  },
  text: { flex: 1, gap: 2 },
  spinner: { width: MIN_TOUCH_SIZE },
}));
