import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { DeleteButton } from '../../components/delete-button';
import { FormSheet } from '../../components/form/form-sheet';
import { TextField } from '../../components/form/text-field';
import { locationFormSchema, type SavedLocation } from '../../domain/trips/saved-location';
import { useServices } from '../../hooks/use-services';

export function LocationSheet({ location, onDismiss }: { location: SavedLocation; onDismiss: () => void }) {
  const { savedLocations } = useServices();
  const form = useForm({ resolver: zodResolver(locationFormSchema), defaultValues: { name: location.name } });

  async function deleteLocation() {
    await savedLocations.deleteLocation(location.id);
    onDismiss();
  }

  return (
    <FormSheet
      title="Rename location"
      form={form}
      secondaryAction={
        <DeleteButton
          label="Delete location"
          title="Delete this location?"
          message="Past trips keep its name. New trips won’t get it."
          onDelete={deleteLocation}
        />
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
