import { useController } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { matchesSearch } from '../../domain/text-search';
import { Button } from '../button';
import { TextField } from '../form/text-field';
import { SPACING } from '../theme';
import type { TripControl } from './trip-control';

const MAX_SUGGESTION_COUNT = 6;

/** Offers `recentReasons` as one-tap answers. */
export function ReasonField({
  control,
  recentReasons,
}: {
  control: TripControl;
  recentReasons: readonly string[];
}) {
  const { field } = useController({ control, name: 'reason' });
  const suggestions = recentReasons.includes(field.value)
    ? []
    : recentReasons.filter((reason) => matchesSearch(reason, field.value)).slice(0, MAX_SUGGESTION_COUNT);

  return (
    <View style={styles.spaced}>
      <TextField control={control} name="reason" label="Reason" />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.spaced}
        >
          {suggestions.map((reason) => (
            <Button
              key={reason}
              label={reason}
              accessibilityLabel={`Use the reason ${reason}`}
              variant="secondary"
              onPress={() => field.onChange(reason)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ spaced: { gap: SPACING.sm } });
