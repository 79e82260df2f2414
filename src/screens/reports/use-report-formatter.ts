import type Big from 'big.js';
import type { Report } from '../../domain/reports/report';
import { useFormatter } from '../../hooks/use-formatter';

/** Adds formats for a report's totals, which are already in the user's units rather than in km and litres. */
export function useReportFormatter({ units }: Report) {
  const formatter = useFormatter();
  return {
    ...formatter,
    formatReportDistance: (distance: Big, unit = units.distance) =>
      `${formatter.formatNumber(distance, 1)} ${unit}`,
    formatReportVolume: (volume: Big) => `${formatter.formatNumber(volume, 2)} ${units.volume}`,
  };
}
