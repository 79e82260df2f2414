import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { ListRow } from '../../components/list-row';
import { Section } from '../../components/section';
import { useToast } from '../../components/toast';
import { VEHICLE_LIMIT_MESSAGE, type Vehicle } from '../../domain/vehicles/vehicle';
import { useServices } from '../../hooks/use-services';
import { useVehicles } from '../../hooks/use-vehicles';
import { DeleteVehicleSheet } from './delete-vehicle-sheet';
import { closeVehicleForm, type VehicleForm } from './use-vehicle-form';

export function VehicleActions({ vehicle, form }: { vehicle: Vehicle; form: VehicleForm }) {
  const { vehicles } = useServices();
  const showToast = useToast();
  const { isDirty } = useFormState({ control: form.control });
  const isArchived = useVehicles().find(({ id }) => id === vehicle.id)?.isArchived ?? false;
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  /** A form with unsaved changes stays open. */
  function finishAction(message: string) {
    showToast(message);
    if (!isDirty) closeVehicleForm(form);
  }

  const archiveVehicle = useMutation({
    mutationFn: () => vehicles.archiveVehicle(vehicle.id),
    onSuccess: () => finishAction('Vehicle archived'),
  });
  const restoreVehicle = useMutation({
    mutationFn: () => vehicles.restoreVehicle(vehicle.id),
    onSuccess: (result) =>
      result === 'saved' ? finishAction('Vehicle restored') : showToast(VEHICLE_LIMIT_MESSAGE),
  });
  const deleteVehicle = useMutation({
    mutationFn: () => vehicles.deleteVehicle(vehicle.id),
    onSuccess: () => closeVehicleForm(form),
  });

  return (
    <>
      <Section>
        <ListRow
          icon="content-copy"
          title="Add another like this"
          onPress={() => router.replace({ pathname: '/vehicles/new', params: { templateId: vehicle.id } })}
        />
        {isArchived ? (
          <ListRow
            icon="archive-arrow-up-outline"
            title="Restore vehicle"
            trailing={null}
            onPress={restoreVehicle.mutate}
          />
        ) : (
          <ListRow
            icon="archive-outline"
            title="Archive vehicle"
            description="Keeps its trips and expenses in reports"
            trailing={null}
            onPress={archiveVehicle.mutate}
          />
        )}
        <ListRow
          icon="trash-can-outline"
          title="Delete vehicle"
          tone="error"
          trailing={null}
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      </Section>
      {isDeleteSheetOpen && (
        <DeleteVehicleSheet
          vehicle={vehicle}
          onArchive={isArchived ? null : archiveVehicle.mutate}
          onDelete={deleteVehicle.mutate}
          onDismiss={() => setIsDeleteSheetOpen(false)}
        />
      )}
    </>
  );
}
