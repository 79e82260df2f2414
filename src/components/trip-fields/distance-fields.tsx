import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { TripFormInput } from '../../domain/trips/trip-form';
import { useFormatter } from '../../hooks/use-formatter';
import { NumberField } from '../form/text-field';
import { SPACING } from '../theme';
import type { TripControl } from './trip-control';

const MIN_ODOMETER_WIDTH = 140;

/** They are validated together, so a change to one can resolve the error of another. */
const DISTANCE_FIELD_NAMES: (keyof TripFormInput)[] = ['distance', 'startOdometer', 'endOdometer'];

export function DistanceFields({ control, hint }: { control: TripControl; hint: string }) {
  const unit = useFormatter().units.distance;
  const odometerStyle = { flexGrow: 1, flexBasis: MIN_ODOMETER_WIDTH * useWindowDimensions().fontScale };
  return (
    <>
      <NumberField
        control={control}
        name="distance"
        deps={DISTANCE_FIELD_NAMES}
        label="Distance"
        hint={hint}
        suffix={unit}
      />
      <View style={styles.odometers}>
        <View style={odometerStyle}>
          <NumberField
            control={control}
            name="startOdometer"
            deps={DISTANCE_FIELD_NAMES}
            label="Start odometer"
            suffix={unit}
          />
        </View>
        <View style={odometerStyle}>
          <NumberField
            control={control}
            name="endOdometer"
            deps={DISTANCE_FIELD_NAMES}
            label="End odometer"
            suffix={unit}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ odometers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md } });
