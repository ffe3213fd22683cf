import { View } from 'react-native';

import { FACTORY_PRESETS } from '@/domain/patch/factoryPresets';
import type { LibraryKind, Patch } from '@/domain/patch/types';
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
  section: LibrarySection;
  onChangeSection(section: LibrarySection): void;
  /** What a tap on a row does, such as "Load". */
  actionName: string;
  onSelect(patch: Patch): void;
}

/** The factory presets and the user's patches, one section at a time. */
export function LibraryList({ section, onChangeSection, actionName, onSelect }: LibraryListProps) {
  const kind = section === 'factory' ? undefined : section;
  const patches = useLibrary((state) => (kind ? state.patches[kind] : FACTORY_PRESETS));
  return (
    <>
      <SegmentedControl
        label="Preset group"
        options={SECTION_OPTIONS}
        value={section}
        onChange={onChangeSection}
      />
      {kind && patches.length === 0 && (
        <EmptyState illustration={<BrandMark size={112} />} {...EMPTY_MESSAGES[kind]} />
      )}
      <View>
        {patches.map((patch) => (
          <LibraryRow
            key={patch.id}
            patch={patch}
            kind={kind}
            actionName={actionName}
            onPress={() => onSelect(patch)}
          />
        ))}
      </View>
    </>
  );
}
