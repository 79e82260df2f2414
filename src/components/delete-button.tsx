import { useMutation } from '@tanstack/react-query';
import { Button } from './button';
import { useConfirmation } from './confirmation';

interface Props {
  label: string;
  /** The title and the message of the confirmation. */
  title: string;
  message: string;
  onDelete: () => Promise<void>;
}

/** Calls `onDelete` once the user has confirmed. */
export function DeleteButton({ label, title, message, onDelete }: Props) {
  const requestConfirmation = useConfirmation();
  const { mutate: confirmAndDelete } = useMutation({
    mutationFn: async () => {
      if (await requestConfirmation({ title, message, confirmLabel: 'Delete', isDestructive: true }))
        await onDelete();
    },
  });
  return <Button label={label} variant="destructive" onPress={confirmAndDelete} />;
}
