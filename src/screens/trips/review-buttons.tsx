import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { SPACING } from '../../components/theme';
import { PURPOSE_LABELS, type Trip } from '../../domain/trips/trip';
import type { ReviewActions } from './use-review-actions';

interface Props {
  trip: Trip;
  actions: ReviewActions;
  isDisabled: boolean;
}

/** Each button is on the side that its swipe moves towards. */
const BUTTON_ORDER = ['personal', 'business'] as const;

/** Confirms or classifies a trip with one tap. */
export function ReviewButtons({ trip, actions, isDisabled }: Props) {
  const sharedProps = { isDisabled, style: styles.button };
  if (trip.reviewState === 'unconfirmed') {
    return (
      <View style={styles.buttons}>
        <Button
          label="Not my drive"
          variant="destructive"
          {...sharedProps}
          onPress={() => actions.removeTrip(trip)}
        />
        <Button
          label="I drove this"
          variant="secondary"
          {...sharedProps}
          onPress={() => actions.confirmTrip(trip)}
        />
      </View>
    );
  }
  return (
    <View style={styles.buttons}>
      {BUTTON_ORDER.map((purpose) => (
        <Button
          key={purpose}
          label={PURPOSE_LABELS[purpose]}
          accessibilityLabel={`Mark as ${purpose}`}
          variant={purpose === trip.purpose ? 'secondary' : 'text'}
          {...sharedProps}
          onPress={() => actions.classifyTrip({ trip, purpose })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  button: { flex: 1, paddingHorizontal: SPACING.xs },
});
