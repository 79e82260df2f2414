import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/button';
import { RegionSection } from '../../components/region-section';
import { Text } from '../../components/text';
import { SPACING, useAppTheme } from '../../components/theme';
import { getRegionDefaults } from '../../domain/regions';
import type { RegionSettings } from '../../domain/settings';
import { useServices } from '../../hooks/use-services';

export function FirstRunScreen({ secondaryAction }: { secondaryAction?: ReactNode }) {
  const { device, settings } = useServices();
  const { colors } = useAppTheme();
  const [region, setRegion] = useState(() => getRegionDefaults(device.locale.country));
  const saveRegion = useMutation({ mutationFn: settings.saveRegion });

  function changeRegion(changes: Partial<RegionSettings>) {
    setRegion(changes.country ? getRegionDefaults(changes.country) : { ...region, ...changes });
  }

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <Icon source="map-marker-path" size={56} color={colors.primary} />
          <Text role="heading" variant="headline">
            Spend less on every drive
          </Text>
          <Text tone="muted">
            Cheaper routes and fuel, and a mileage log that writes itself. No account, and your records stay
            on this phone.
          </Text>
        </View>
        <RegionSection
          region={region}
          onChange={changeRegion}
          footnote="You can change these later in Settings."
        />
        <View style={styles.actions}>
          <Button label="Continue" isBusy={saveRegion.isPending} onPress={() => saveRegion.mutate(region)} />
          {secondaryAction}
        </View>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.md },
  introduction: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm },
  actions: { gap: SPACING.sm },
});
