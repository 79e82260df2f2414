import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { SPACING, useAppTheme, useIsTextLarge } from '../../components/theme';
import { PURPOSE_LABELS, type Trip } from '../../domain/trips/trip';
import { PURPOSE_ICONS } from './purpose-icons';
import type { ReviewActions } from './use-review-actions';

interface Props {
  trip: Trip;
  actions: ReviewActions;
  isDisabled: boolean;
}

/** Each button is on the side that its swipe moves towards. */
const BUTTON_ORDER = ['personal', 'business'] as const;

/** Confirms or classifies a trip with one tap. Neither button is highlighted, which would look already chosen. */
export function ReviewButtons({ trip, actions, isDisabled }: Props) {
  const { colors } = useAppTheme();
  const isSideBySide = !useIsTextLarge();
  const groupStyle = [styles.group, isSideBySide && styles.row];
  const buttonProps = {
    isDisabled,
    style: [{ backgroundColor: colors.background }, isSideBySide && styles.column],
  };

  if (trip.reviewState === 'unconfirmed') {
    return (
      <View style={groupStyle}>
        <Button
          {...buttonProps}
          label="Not my drive"
          variant="destructive"
          onPress={() => actions.removeTrip(trip)}
        />
        <Button
          {...buttonProps}
          label="I drove this"
          variant="text"
          onPress={() => actions.confirmTrip(trip)}
        />
      </View>
    );
  }
  return (
    <View style={groupStyle}>
      {BUTTON_ORDER.map((purpose) => (
        <Button
          key={purpose}
          {...buttonProps}
          label={PURPOSE_LABELS[purpose]}
          accessibilityLabel={`Mark as ${purpose}`}
          icon={PURPOSE_ICONS[purpose]}
          variant="text"
          onPress={() => actions.classifyTrip({ trip, purpose })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm + SPACING.xs },
  row: { flexDirection: 'row' },
  column: { flex: 1, paddingHorizontal: SPACING.xs },
});
