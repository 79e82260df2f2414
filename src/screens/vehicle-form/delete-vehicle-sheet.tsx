import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { QueryView } from '../../components/query-view';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { SPACING } from '../../components/theme';
import { formatCount } from '../../domain/format-count';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useLocalQuery } from '../../hooks/use-local-query';
import { useServices } from '../../hooks/use-services';

interface Props {
  vehicle: Vehicle;
  /** Null if the vehicle is already archived. */
  onArchive: (() => void) | null;
  onDelete: () => void;
  /** Also called before either action. */
  onDismiss: () => void;
}

export function DeleteVehicleSheet({ vehicle, onArchive, onDelete, onDismiss }: Props) {
  const { vehicles } = useServices();
  const counts = useLocalQuery(['vehicle-record-counts', vehicle.id], () =>
    vehicles.countRecords(vehicle.id),
  );

  function runAction(action: () => void) {
    onDismiss();
    action();
  }

  return (
    <Sheet title={`Delete ${vehicle.nickname}?`} onDismiss={onDismiss}>
      <QueryView query={counts}>
        {({ tripCount, expenseCount }) => {
          const hasRecords = tripCount + expenseCount > 0;
          const canArchiveInstead = hasRecords && onArchive !== null;
          return (
            <>
              <Text>
                {hasRecords
                  ? `This also deletes its ${formatCount(tripCount, 'trip')} and ${formatCount(expenseCount, 'expense')}, with any receipt photos. It can’t be undone.`
                  : 'It has no trips or expenses.'}
              </Text>
              {canArchiveInstead && <Text>Archive it instead to keep them in your reports.</Text>}
              <View style={styles.actions}>
                {canArchiveInstead && <Button label="Archive" onPress={() => runAction(onArchive)} />}
                <Button label="Delete" variant="destructive-filled" onPress={() => runAction(onDelete)} />
                <Button label="Cancel" variant="text" onPress={onDismiss} />
              </View>
            </>
          );
        }}
      </QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.sm } });
