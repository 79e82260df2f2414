import { MISSING_VALUE } from '../domain/formatter';
import { formatTripTotal, isVisibleSaving } from '../domain/trips/trip-text';
import type { TripTotals } from '../domain/trips/trip-totals';
import { useFormatter } from '../hooks/use-formatter';
import { Figure } from './figure';

interface Props {
  /** Undefined while loading. */
  totals: TripTotals | undefined;
  caption?: string;
}

export function WeekSavingsFigure({ totals, caption }: Props) {
  const formatter = useFormatter();
  return (
    <Figure
      label="This week’s savings"
      value={totals ? formatTripTotal(totals, 'savings', formatter) : MISSING_VALUE}
      tone={totals?.savings.some(isVisibleSaving) ? 'accent' : 'default'}
      caption={caption}
    />
  );
}
