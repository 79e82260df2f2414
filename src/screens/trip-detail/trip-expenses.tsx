import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/button';
import { NumberField } from '../../components/form/text-field';
import { ListRow } from '../../components/list-row';
import { Section } from '../../components/section';
import type { TripControl } from '../../components/trip-fields/trip-control';
import { CATEGORY_LABELS, type Expense } from '../../domain/expenses/expense';
import { isProvisionalToll, isTollReceipt } from '../../domain/trips/trip-toll';
import { useFormatter } from '../../hooks/use-formatter';

interface Props {
  control: TripControl;
  tripId: string;
  expenses: readonly Expense[];
}

/** The toll field, until a toll receipt replaces it, and the trip's receipts. */
export function TripExpenses({ control, tripId, expenses }: Props) {
  const formatter = useFormatter();
  const toll = expenses.find(isProvisionalToll);
  const receipts = expenses.filter((expense) => expense !== toll);
  return (
    <>
      {!expenses.some(isTollReceipt) && (
        <NumberField
          control={control}
          name="toll"
          label="Toll"
          hint={
            toll?.source === 'plan'
              ? 'From your planned route. Change it if you paid something else.'
              : undefined
          }
          suffix={toll?.currency ?? formatter.currency}
        />
      )}
      {receipts.length > 0 && (
        <Section title="Receipts">
          {receipts.map((receipt) => (
            <ListRow
              key={receipt.id}
              title={CATEGORY_LABELS[receipt.category]}
              description={receipt.station ?? undefined}
              value={formatter.formatMoney(receipt.amount, receipt.currency)}
              onPress={() => router.push(`/expense/${receipt.id}`)}
            />
          ))}
        </Section>
      )}
      <Button
        label="Add a toll or parking receipt"
        variant="text"
        icon="plus"
        style={styles.addButton}
        onPress={() => router.push({ pathname: '/expense/new', params: { tripId, category: 'toll' } })}
      />
    </>
  );
}

const styles = StyleSheet.create({ addButton: { alignSelf: 'flex-start', paddingLeft: 0 } });
