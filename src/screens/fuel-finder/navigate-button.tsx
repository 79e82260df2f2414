import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/button';
import { NavigationAppSheet } from '../../components/navigation-app-sheet';
import { SPACING } from '../../components/theme';
import { useToast } from '../../components/toast';
import type { NavigationApp } from '../../domain/routes/navigation-apps';
import type { StationOffer } from '../../domain/stations/compare-stations';
import { useInstalledNavigationApps } from '../../hooks/use-navigation-apps';
import { useServices } from '../../hooks/use-services';

export function NavigateButton({ offer }: { offer: StationOffer }) {
  const { stations } = useServices();
  const apps = useInstalledNavigationApps();
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const handOffStation = useMutation({
    mutationFn: async (app: NavigationApp) => {
      setIsSheetOpen(false);
      const result = await stations.handOffStation(app, offer);
      if (result.kind === 'not-opened') showToast(`Couldn’t open ${app.name}`);
    },
  });

  return (
    <>
      <Button
        label="Navigate"
        accessibilityLabel={`Navigate to ${offer.station.name}`}
        icon="navigation-variant"
        style={styles.button}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <NavigationAppSheet
          apps={apps}
          onSelect={(app) => handOffStation.mutate(app)}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { margin: SPACING.md, marginTop: SPACING.sm } });
