import FilePlus from 'lucide-react-native/icons/file-plus';
import Library from 'lucide-react-native/icons/library';
import { useState } from 'react';

import { Button } from '@/components/controls/Button';
import { LibraryList, type LibrarySection } from '@/components/library/LibraryList';
import type { Patch } from '@/domain/patch/types';
import { Sheet } from '@/modals/Sheet';
import { useLab } from '@/store/lab';

interface PresetBrowserProps {
  isOpen: boolean;
  onClose(): void;
}

export function PresetBrowser({ isOpen, onClose }: PresetBrowserProps) {
  const lab = useLab();
  const [section, setSection] = useState<LibrarySection>('factory');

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
      layout="list"
      accessory={
        <Button title="New patch" icon={FilePlus} variant="plain" onPress={loadNewPatch} />
      }
      onClose={onClose}
    >
      <LibraryList
        section={section}
        onChangeSection={setSection}
        actionName="Load"
        onSelect={loadPatch}
      />
    </Sheet>
  );
}
