import { useConfirm } from '@ui/useConfirm';

/** Returns a function that calls `onClose`, after asking if the form has unsaved changes. */
export function useDiscardConfirmation(isDirty: boolean, onClose: () => void): () => void {
  const confirm = useConfirm();
  async function closeForm(): Promise<void> {
    const canClose =
      !isDirty ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'What you typed won’t be saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
      }));
    if (canClose) onClose();
  }
  return () => void closeForm();
}
