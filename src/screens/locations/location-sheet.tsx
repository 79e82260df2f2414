import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/button';
import { useConfirmation } from '../../components/confirmation';
import { FormSheet } from '../../components/form/form-sheet';
import { TextField } from '../../components/form/text-field';
import { locationFormSchema, type SavedLocation } from '../../domain/trips/saved-location';
import { useServices } from '../../hooks/use-services';

export function LocationSheet({ location, onDismiss }: { location: SavedLocation; onDismiss: () => void }) {
  const { savedLocations } = useServices();
  const askConfirmation = useConfirmation();
  const form = useForm({ resolver: zodResolver(locationFormSchema), defaultValues: { name: location.name } });
  const deleteLocation = useMutation({
    mutationFn: async () => {
      const message = 'Past trips keep its name. New trips won’t get it.';
      if (
        !(await askConfirmation({
          title: 'Delete this location?',
          message,
          confirmLabel: 'Delete',
          isDestructive: true,
        }))
      )
        return;
      await savedLocations.deleteLocation(location.id);
      onDismiss();
    },
  });

  return (
    <FormSheet
      title="Rename location"
      form={form}
      secondaryAction={
        <Button label="Delete location" variant="destructive" onPress={deleteLocation.mutate} />
      }
      onSubmit={({ name }) => savedLocations.renameLocation(location, name)}
      onDismiss={onDismiss}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        hint="Past trips are renamed too."
        autoCapitalize="words"
      />
    </FormSheet>
  );
}
