import { useRunAction } from '@features/shell/useRunAction';
import { Button } from '@ui/Button';
import { Sheet } from '@ui/Sheet';
import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useDiscardConfirmation } from './useDiscardConfirmation';

interface FormSheetProps<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  onSave: (values: Values) => Promise<void>;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet with a Save button. It stays open, with what was typed, when saving fails. */
export function FormSheet<Values extends FieldValues>({
  title,
  form,
  onSave,
  onClose,
  children,
}: FormSheetProps<Values>): ReactElement {
  const runAction = useRunAction();
  const { isDirty, isSubmitting } = form.formState;
  const closeSheet = useDiscardConfirmation(isDirty, onClose);
  const saveValues = form.handleSubmit(async (values) => {
    await onSave(values);
    onClose();
  });
  return (
    <Sheet isVisible title={title} onClose={closeSheet}>
      {children}
      <Button label="Save" isLoading={isSubmitting} onPress={() => runAction(saveValues)} />
    </Sheet>
  );
}
