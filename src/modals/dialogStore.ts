import type { LucideIcon } from 'lucide-react-native';
import type { KeyboardTypeOptions } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import type { Result } from '@/domain/common/result';
import { createStoreContext } from '@/store/createStoreContext';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmTitle: string;
  /** Destructive unless given. */
  confirmVariant?: 'destructive' | 'primary';
  onConfirm(): void;
}

export interface PromptOptions<Value> {
  title: string;
  icon?: LucideIcon;
  /** The field's label. */
  label: string;
  /** Says what the field accepts; an error takes its place. */
  hint?: string;
  initialText: string;
  /** Tapping one submits it. */
  suggestions?: readonly string[];
  /** Given for values; a field without it is for names, and capitalizes. */
  keyboardType?: KeyboardTypeOptions;
  submitTitle?: string;
  parse(text: string): Result<Value>;
  onSubmit(value: Value): void;
}

export interface MenuAction {
  title: string;
  icon: LucideIcon;
  /** The current value, or why the action is disabled. */
  detail?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export interface MenuOptions {
  title: string;
  actions: readonly MenuAction[];
}

export type Dialog =
  | ({ kind: 'confirm' } & ConfirmOptions)
  | ({ kind: 'prompt' } & PromptOptions<unknown>)
  | ({ kind: 'menu' } & MenuOptions);

export interface Dialogs {
  /** Asks before an action. */
  confirm(options: ConfirmOptions): void;
  prompt<Value>(options: PromptOptions<Value>): void;
  showMenu(options: MenuOptions): void;
  showToast(message: string): void;
}

export interface DialogState {
  /** The open dialog, and the one before it, which may still be sliding out. */
  entries: { id: number; dialog: Dialog }[];
  openId: number | null;
  toast: { id: number; message: string } | null;
  /** Every open sheet, dialogs included, from the bottom up. A screen reader reaches only the last. */
  openSheetIds: string[];
  dialogs: Dialogs;
  /** Closes the dialog, then runs `action`. A repeated tap finds it closed and does nothing. */
  closeDialog(id: number, action?: () => void): void;
}

export function createDialogStore(): StoreApi<DialogState> {
  let lastId = 0;
  return createStore<DialogState>((set, get) => {
    function openDialog(dialog: Dialog) {
      if (get().openId !== null) return;
      const id = ++lastId;
      set({ entries: [...get().entries.slice(-1), { id, dialog }], openId: id });
    }

    return {
      entries: [],
      openId: null,
      toast: null,
      openSheetIds: [],
      dialogs: {
        confirm: (options) => openDialog({ kind: 'confirm', ...options }),
        prompt: (options) => openDialog({ kind: 'prompt', ...options }),
        showMenu: (options) => openDialog({ kind: 'menu', ...options }),
        showToast: (message) => set({ toast: { id: ++lastId, message } }),
      },
      closeDialog(id, action) {
        if (get().openId !== id) return;
        set({ openId: null });
        action?.();
      },
    };
  });
}

export const [DialogContext, useDialogState, useDialogStore] =
  createStoreContext<DialogState>('DialogStore');

export function useDialogs(): Dialogs {
  return useDialogState((state) => state.dialogs);
}
