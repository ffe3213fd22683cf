import { useEffect, useEffectEvent, useId } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useDialogState, useDialogStore } from './dialogStore';

/** Keeps an open sheet on the stack, and returns whether it is the top one, which Android's back action closes. */
export function useSheetStack(isOpen: boolean, onClose: () => void): boolean {
  const sheetId = useId();
  const store = useDialogStore();
  const isTopSheet = useDialogState((state) => state.openSheetIds.at(-1) === sheetId);
  const handleBack = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!isOpen) return;
    // An earlier toast would cover the new sheet.
    store.setState(({ openSheetIds }) => ({
      openSheetIds: [...openSheetIds, sheetId],
      toast: null,
    }));
    return () =>
      store.setState(({ openSheetIds }) => ({
        openSheetIds: openSheetIds.filter((id) => id !== sheetId),
      }));
  }, [isOpen, sheetId, store]);

  useEffect(() => {
    if (!isTopSheet || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isTopSheet]);

  return isTopSheet;
}
