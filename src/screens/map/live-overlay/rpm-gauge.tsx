import Big from 'big.js';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { Text } from '../../../components/text';
import { SPACING, useAppTheme } from '../../../components/theme';
import { MISSING_VALUE } from '../../../domain/formatter';
import { AMBER_MARGIN_RPM, classifyRpm, type RpmBand } from '../../../domain/recording/rpm-zone';
import { useFormatter } from '../../../hooks/use-formatter';
import { MAX_FONT_SCALE } from './live-figure';

const ZONE_APPEARANCE = {
  unknown: { label: 'No signal', icon: 'bluetooth-off', colorName: 'onSurfaceVariant' },
  off: { label: 'Engine off', icon: 'power', colorName: 'onSurface' },
  below: { label: 'Low', icon: 'chevron-down', colorName: 'onSurface' },
  green: { label: 'Efficient', icon: 'leaf', colorName: 'primary' },
  amber: { label: 'High', icon: 'chevron-up', colorName: 'warning' },
  red: { label: 'Too high', icon: 'chevron-double-up', colorName: 'error' },
} as const;

/** The width of the red zone. A higher engine speed leaves the needle at the end of the scale. */
const RED_SCALE_RPM = 1500;
const NEEDLE_WIDTH = 10;

function getAppearance(rpm: number | null, band: RpmBand) {
  if (rpm === null) return ZONE_APPEARANCE.unknown;
  return ZONE_APPEARANCE[rpm === 0 ? 'off' : classifyRpm(rpm, band)];
}

export function RpmGauge({ rpm, band }: { rpm: number | null; band: RpmBand }) {
  const { colors } = useAppTheme();
  const { formatNumber } = useFormatter();
  const { label, icon, colorName } = getAppearance(rpm, band);
  const color = colors[colorName];
  const rpmText = rpm === null ? MISSING_VALUE : formatNumber(new Big(rpm), 0);
  const scaleRpm = band.maxRpm + AMBER_MARGIN_RPM + RED_SCALE_RPM;

  return (
    <View accessible aria-label={`${rpmText} rpm, ${label}`}>
      <View style={styles.header}>
        <Text variant="figure" maxFontSizeMultiplier={1.1} style={{ color }}>
          {rpmText}
          <Text tone="muted"> rpm</Text>
        </Text>
        <View style={styles.zone}>
          <Icon source={icon} size={24} color={color} />
          <Text variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE} style={{ color }}>
            {label}
          </Text>
        </View>
      </View>
      <View style={styles.scale}>
        <View style={styles.zones}>
          <View style={{ flex: band.minRpm, backgroundColor: colors.outlineVariant }} />
          <View style={{ flex: band.maxRpm - band.minRpm, backgroundColor: colors.primary }} />
          <View style={{ flex: AMBER_MARGIN_RPM, backgroundColor: colors.warningFill }} />
          <View style={{ flex: RED_SCALE_RPM, backgroundColor: colors.error }} />
        </View>
        {rpm !== null && (
          <View
            style={[
              styles.needle,
              { backgroundColor: colors.onSurface, borderColor: colors.surface },
              { left: `${Math.min(1, rpm / scaleRpm) * 100}%` },
            ]}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  zone: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  scale: { height: 28, justifyContent: 'center' },
  zones: { flexDirection: 'row', gap: 2, height: 12, borderRadius: 6, overflow: 'hidden' },
  needle: {
    position: 'absolute',
    width: NEEDLE_WIDTH,
    height: '100%',
    marginLeft: -NEEDLE_WIDTH / 2,
    borderWidth: 2,
    borderRadius: NEEDLE_WIDTH / 2,
  },
});
