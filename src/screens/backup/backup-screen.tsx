import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/card';
import { Figure } from '../../components/figure';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { SPACING } from '../../components/theme';
import { useLastBackupDate } from '../../hooks/use-last-backup-date';
import { BackupButton } from './backup-button';
import { RestoreButton } from './restore-button';

export function BackupScreen() {
  const lastBackupDate = useLastBackupDate();
  return (
    <Screen title="Backup">
      <Card>
        <Figure label="Last backup" value={lastBackupDate ?? 'Never'} />
      </Card>
      <Text>
        A backup is one file with your vehicles, trips, expenses, receipt photos and settings. Save it to a
        cloud drive or a computer, and restore it on a new phone.
      </Text>
      <Text variant="secondary" tone="muted">
        The file has no password and shows where you drove, so keep it private.
      </Text>
      {/* Not the footer, which does not scroll: a failure message in large text would overflow it. */}
      <View style={styles.actions}>
        <BackupButton />
        <RestoreButton />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.sm, marginTop: 'auto' } });
