import FilePlus from 'lucide-react-native/icons/file-plus';
import Library from 'lucide-react-native/icons/library';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { SegmentedControl, type SegmentOption } from '@/components/controls/SegmentedControl';
import { EmptyState } from '@/components/layout/EmptyState';
import { LibraryRow } from '@/components/library/LibraryRow';
import { BrandMark } from '@/components/rings/BrandMark';
import { FACTORY_PRESETS } from '@/domain/patch/factoryPresets';
import type { LibraryKind, Patch } from '@/domain/patch/types';
import { Sheet } from '@/modals/Sheet';
import { useLab } from '@/store/lab';
import { useLibrary } from '@/store/libraryStore';

type Section = 'factory' | LibraryKind;

const SECTION_OPTIONS: SegmentOption<Section>[] = [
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

interface PresetBrowserProps {
  isOpen: boolean;
  onClose(): void;
}

export function PresetBrowser({ isOpen, onClose }: PresetBrowserProps) {
  const lab = useLab();
  const [section, setSection] = useState<Section>('factory');
  const kind = section === 'factory' ? undefined : section;
  const patches = useLibrary((state) => (kind ? state.patches[kind] : FACTORY_PRESETS));

  function loadPatch(patch: Patch) {
    lab.loadPatch(patch);
    onClose();
  }

  function loadNewPatch() {
    lab.loadNewPatch();
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title="Presets"
      icon={Library}
      isTall
      accessory={
        <Button title="New patch" icon={FilePlus} variant="plain" onPress={loadNewPatch} />
      }
      onClose={onClose}
    >
      <SegmentedControl
        label="Preset group"
        options={SECTION_OPTIONS}
        value={section}
        onChange={setSection}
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
            actionName="Load"
            onPress={() => loadPatch(patch)}
          />
        ))}
      </View>
    </Sheet>
  );
}
