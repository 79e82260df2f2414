import { Text } from '../../components/text';
import { getPaidPricePerLitre } from '../../domain/expenses/expense';
import type { FuelGrade } from '../../domain/fuel/grades';
import { useFormatter } from '../../hooks/use-formatter';
import { useLocalQuery } from '../../hooks/use-local-query';
import { useServices } from '../../hooks/use-services';

/** A price to compare with at the pump, for areas whose stations publish none. */
export function LastPaidPrice({ vehicleId, grade }: { vehicleId: string; grade: FuelGrade }) {
  const { fillUps } = useServices();
  const { formatDate, formatUnitPrice } = useFormatter();
  const { data: fillUp } = useLocalQuery(['last-paid-price', vehicleId, grade], () =>
    fillUps.getLatestPricedFillUp(vehicleId, grade),
  );
  const pricePerLitre = fillUp && getPaidPricePerLitre(fillUp);
  if (!pricePerLitre) return null;

  const stationText = fillUp.station === null ? '' : ` at ${fillUp.station}`;
  return (
    <Text variant="secondary" tone="muted">
      {`You last paid ${formatUnitPrice(pricePerLitre, fillUp.currency)}${stationText} on ${formatDate(fillUp.date)}`}
    </Text>
  );
}
