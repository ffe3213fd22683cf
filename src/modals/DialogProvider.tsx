import { PortalProvider } from '@gorhom/portal';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmSheet, MenuSheet } from './DialogSheets';
import { createDialogStore, DialogContext, useDialogState } from './dialogStore';
import { PromptSheet } from './PromptSheet';
import { Toast } from './Toast';

interface DialogProviderProps {
  /** A toast to show on mounting. */
  initialMessage?: string | null;
  children: ReactNode;
}

/** Hosts every sheet, dialog and toast above its children. Sheets see the contexts above it. */
export function DialogProvider({ initialMessage, children }: DialogProviderProps) {
  const [store] = useState(createDialogStore);

  useEffect(() => {
    if (initialMessage) store.getState().dialogs.showToast(initialMessage);
  }, [initialMessage, store]);

  return (
    <DialogContext value={store}>
      <PortalProvider>
        <Underlay>{children}</Underlay>
        <OpenDialogs />
      </PortalProvider>
      <Toast />
    </DialogContext>
  );
}

function Underlay({ children }: { children: ReactNode }) {
  const isCovered = useDialogState((state) => state.openSheetIds.length > 0);
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.underlay}>
      {children}
    </View>
  );
}

function OpenDialogs() {
  const entries = useDialogState((state) => state.entries);
  const openId = useDialogState((state) => state.openId);
  const closeDialog = useDialogState((state) => state.closeDialog);

  return entries.map(({ id, dialog }) => {
    const props = {
      isOpen: id === openId,
      close: (action?: () => void) => closeDialog(id, action),
    };
    switch (dialog.kind) {
      case 'confirm':
        return <ConfirmSheet key={id} options={dialog} {...props} />;
      case 'prompt':
        return <PromptSheet key={id} options={dialog} {...props} />;
      case 'menu':
        return <MenuSheet key={id} options={dialog} {...props} />;
    }
  });
}

const styles = StyleSheet.create({
  underlay: { flex: 1 },
});
