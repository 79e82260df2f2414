import type Big from 'big.js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/text';
import { SPACING } from '../../../components/theme';
import { MONEY_DECIMAL_PLACES } from '../../../domain/money';
import {
  calculateLiveFigures,
  type LiveConsumption,
  type LiveFigures,
} from '../../../domain/recording/live-figures';
import { convertConsumption, convertFromLitres } from '../../../domain/units';
import { useFormatter } from '../../../hooks/use-formatter';
import { useRecorderSnapshot } from '../recording/use-recorder-snapshot';
import { LiveFigure, MAX_FONT_SCALE } from './live-figure';
import { RpmGauge } from './rpm-gauge';

const DESCRIPTION_BY_SOURCE: Record<LiveFigures['fuelSource'], string> = {
  measured: 'Fuel measured by the car',
  estimated: 'Fuel estimated from engine data',
  rated: 'No fuel data, so the rating is used',
};

function ConsumptionFigure({ consumption }: { consumption: LiveConsumption | null }) {
  const { units, consumptionLabel, formatNumber } = useFormatter();
  if (consumption?.kind === 'per-hour') {
    const volumePerHour = convertFromLitres(consumption.fuelRateLph, units.volume);
    return (
      <LiveFigure
        label={`${units.volume}/h`}
        value={formatNumber(volumePerHour, units.volume === 'L' ? 1 : 2)}
      />
    );
  }
  const value = consumption && formatNumber(convertConsumption(consumption.lPer100, units.consumption), 1);
  return <LiveFigure label={consumptionLabel} value={value} />;
}

/** The only component that renders every live second. */
export function LiveReadout({ pricePerLitre, action }: { pricePerLitre: Big | null; action: ReactNode }) {
  const { formatDistance, formatMoney } = useFormatter();
  const { liveTrip, now } = useRecorderSnapshot((snapshot) => snapshot);
  if (!liveTrip) return null;

  const { rpm, distanceKm, consumption, fuelSource, costPerMinute, savings } = calculateLiveFigures(
    liveTrip,
    pricePerLitre,
    now,
  );
  const hasAdapter = liveTrip.sampledAt !== null;
  return (
    <>
      {hasAdapter && <RpmGauge rpm={rpm} band={liveTrip.vehicle.greenBand} />}
      <View style={styles.figures}>
        <LiveFigure
          label="Trip savings"
          value={savings && formatMoney(savings)}
          tone={savings?.round(MONEY_DECIMAL_PLACES).gt(0) ? 'accent' : 'default'}
        />
        <ConsumptionFigure consumption={consumption} />
        <LiveFigure label="Per minute" value={costPerMinute && formatMoney(costPerMinute)} />
      </View>
      <View style={styles.footer}>
        <View style={styles.description}>
          <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {formatDistance(distanceKm)} · {liveTrip.vehicle.nickname}
          </Text>
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {hasAdapter ? DESCRIPTION_BY_SOURCE[fuelSource] : 'GPS only. Savings need an adapter.'}
          </Text>
        </View>
        {action}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  description: { flex: 1 },
});
