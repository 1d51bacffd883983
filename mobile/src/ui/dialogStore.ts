import { create } from 'zustand';
import type { ButtonKind } from './Button';

interface DialogOptions<Value extends string> {
  title: string;
  message?: string;
  choices: { value: Value; label: string; kind?: ButtonKind }[];
  cancelLabel?: string;
}

interface OpenDialog extends DialogOptions<string> {
  close: (choiceIndex?: number) => void;
}

/** Dialogs are shown one at a time, in the order they were requested. */
export const useDialogQueue = create<{ dialogs: OpenDialog[] }>(() => ({ dialogs: [] }));

/** Resolves to the chosen value, or to `undefined` if the dialog is cancelled. */
export function showDialog<Value extends string>(
  options: DialogOptions<Value>,
): Promise<Value | undefined> {
  return new Promise((resolve) => {
    const dialog: OpenDialog = {
      ...options,
      close(choiceIndex) {
        useDialogQueue.setState(({ dialogs }) => ({
          dialogs: dialogs.filter((other) => other !== dialog),
        }));
        resolve(choiceIndex === undefined ? undefined : options.choices[choiceIndex]?.value);
      },
    };
    useDialogQueue.setState(({ dialogs }) => ({ dialogs: [...dialogs, dialog] }));
  });
}

interface ConfirmOptions extends Omit<DialogOptions<string>, 'choices'> {
  confirmLabel: string;
  isDestructive?: boolean;
}

export async function confirmAction({ confirmLabel, isDestructive, ...options }: ConfirmOptions) {
  const kind = isDestructive ? 'destructive' : 'primary';
  const choice = await showDialog({
    ...options,
    choices: [{ value: 'confirm', label: confirmLabel, kind }],
  });
  return choice === 'confirm';
}
