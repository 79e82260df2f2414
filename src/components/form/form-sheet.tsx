import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button } from '../button';
import { Sheet } from '../sheet';
import { useFormSubmit, type FormProps } from './use-form-submit';

interface Props<Input extends FieldValues, Output> extends FormProps<Input, Output> {
  title: string;
  submitLabel?: string;
  /** Shown below Save. */
  secondaryAction?: ReactNode;
  /** Also called after `onSubmit` succeeds. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A sheet for a form of one or two fields. */
export function FormSheet<Input extends FieldValues, Output>({
  title,
  submitLabel = 'Save',
  form,
  secondaryAction,
  onSubmit,
  onDismiss,
  children,
}: Props<Input, Output>) {
  const { submitForm, isSubmitting } = useFormSubmit({
    form,
    onSubmit: async (values) => {
      await onSubmit(values);
      onDismiss();
    },
  });
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      {children}
      <Button label={submitLabel} isBusy={isSubmitting} onPress={submitForm} />
      {secondaryAction}
    </Sheet>
  );
}
