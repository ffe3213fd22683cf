import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useStore } from 'zustand';

import type { HistoryStore } from '@/store/historyStore';

import { IconButton } from './IconButton';

interface UndoRedoButtonsProps<T> {
  history: HistoryStore<T>;
  /** False where there is room for one button only. */
  hasRedo?: boolean;
}

export function UndoRedoButtons<T>({ history, hasRedo = true }: UndoRedoButtonsProps<T>) {
  const canUndo = useStore(history, (state) => state.past.length > 0);
  const canRedo = useStore(history, (state) => state.future.length > 0);
  const { undo, redo } = history.getState();
  return (
    <>
      <IconButton icon={Undo2} label="Undo" isDisabled={!canUndo} onPress={undo} />
      {hasRedo && <IconButton icon={Redo2} label="Redo" isDisabled={!canRedo} onPress={redo} />}
    </>
  );
}
