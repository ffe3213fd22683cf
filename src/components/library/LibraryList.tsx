import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';
import { FACTORY_PRESETS } from '@/domain/patch/factoryPresets';
import type { LibraryKind, Patch } from '@/domain/patch/types';
import { SheetList } from '@/modals/SheetList';
import { useLibrary } from '@/store/libraryStore';

import { SegmentedControl, type SegmentOption } from '../controls/SegmentedControl';
import { EmptyState } from '../layout/EmptyState';
import { BrandMark } from '../rings/BrandMark';
import { LibraryRow } from './LibraryRow';

export type LibrarySection = 'factory' | LibraryKind;

const SECTION_OPTIONS: SegmentOption<LibrarySection>[] = [
  { value: 'factory', label: 'Factory' },
  { value: 'preset', label: 'Mine' },
  { value: 'savedClip', label: 'Clips' },
  { value: 'draft', label: 'Unsaved' },
];

const EMPTY_MESSAGES: Record<LibraryKind, { title: string; message: string }> = {
  preset: { title: 'No presets yet', message: 'Shape a sound in the Lab, then tap Save preset.' },
  savedClip: {
    title: 'No saved clips yet',
    message: 'Tap Save as clip in the Lab to keep a sound for Compose.',
  },
  draft: {
    title: 'No unsaved work',
    message: 'If you load a preset over changes that you haven’t saved, they’re kept here.',
  },
};

interface LibraryListProps {
  /** Scrolls with the list, above its section control. */
  header?: ReactNode;
  section: LibrarySection;
  onChangeSection(section: LibrarySection): void;
  /** What a tap on a row does, such as "Load". */
  actionName: string;
  onSelect(patch: Patch): void;
}

/** The factory presets and the user's patches, one section at a time, as a sheet's list. */
export function LibraryList(props: LibraryListProps) {
  const { header, section, onChangeSection, actionName, onSelect } = props;
  const kind = section === 'factory' ? undefined : section;
  const patches = useLibrary((state) => (kind ? state.patches[kind] : FACTORY_PRESETS));
  return (
    <SheetList
      data={patches}
      keyExtractor={(patch) => patch.id}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <SegmentedControl
            label="Preset group"
            options={SECTION_OPTIONS}
            value={section}
            onChange={onChangeSection}
          />
        </View>
      }
      ListEmptyComponent={
        kind && <EmptyState illustration={<BrandMark size={112} />} {...EMPTY_MESSAGES[kind]} />
      }
      renderItem={({ item }) => (
        <LibraryRow
          patch={item}
          kind={kind}
          actionName={actionName}
          onPress={() => onSelect(item)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.screen, paddingBottom: SPACING.gap },
});
