import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

export interface FormProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  /** Gets the validated values. If it rejects, the form keeps them and a toast says that saving failed. */
  onSubmit: (values: Output) => Promise<void> | void;
}

export function useFormSubmit<Input extends FieldValues, Output>({
  form,
  onSubmit,
}: FormProps<Input, Output>) {
  // A second tap can arrive before the render that disables the button.
  const isRunning = useRef(false);
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      form.handleSubmit((values) => {
        Keyboard.dismiss();
        return onSubmit(values);
      })(),
    onSettled: () => {
      isRunning.current = false;
    },
  });

  function submitForm() {
    if (isRunning.current) return;
    isRunning.current = true;
    mutate();
  }

  return { submitForm, isSubmitting: isPending };
}
