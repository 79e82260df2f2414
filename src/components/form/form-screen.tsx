import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Button } from '../button';
import { useConfirmation } from '../confirmation';
import { Screen } from '../screen';
import { useFormSubmit, type FormProps } from './use-form-submit';

interface Props<Input extends FieldValues, Output> extends FormProps<Input, Output> {
  title: string;
  submitLabel?: string;
  /** Disables Save while the form waits for a value, such as a photo. */
  isBusy?: boolean;
  headerRight?: ReactNode;
  children: ReactNode;
}

/** A screen with a Save button above the keyboard, which asks before it discards unsaved changes. */
export function FormScreen<Input extends FieldValues, Output>(props: Props<Input, Output>) {
  const { submitForm, isSubmitting } = useFormSubmit(props);
  const { isDirty } = useFormState({ control: props.form.control });
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  usePreventRemove(isDirty, ({ data }) => {
    void requestConfirmation({
      title: 'Discard your changes?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return (
    <Screen
      title={props.title}
      headerRight={props.headerRight}
      footer={
        <Button
          label={props.submitLabel ?? 'Save'}
          isBusy={isSubmitting || props.isBusy}
          onPress={submitForm}
        />
      }
    >
      {props.children}
    </Screen>
  );
}

/** Leaves a `FormScreen` without the prompt about unsaved changes. Call it after a save or a delete. */
export function closeFormScreen<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  navigateAway = () => router.back(),
): void {
  form.reset(form.getValues());
  navigateAway();
}
