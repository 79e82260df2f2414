import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useConfirmation } from '../../components/confirmation';
import { ListRow } from '../../components/list-row';
import { Section } from '../../components/section';
import { useToast } from '../../components/toast';
import { useLastBackupDate } from '../../hooks/use-last-backup-date';
import { useServices } from '../../hooks/use-services';

export function DataSection() {
  const { backup } = useServices();
  const lastBackupDate = useLastBackupDate();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const deleteAllData = useMutation({
    mutationFn: backup.deleteAllData,
    onSuccess: () => showToast('All data deleted.'),
  });

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete all data?',
      message:
        'This stops recording and deletes every vehicle, trip, expense, photo and setting from this phone. It can’t be undone. Backups and reports that you saved elsewhere are kept.',
      confirmLabel: 'Delete everything',
      isDestructive: true,
    });
    if (isConfirmed) deleteAllData.mutate();
  }

  return (
    <Section title="Your data">
      <ListRow
        title="Back up and restore"
        description={lastBackupDate === null ? 'No backup yet' : `Last backup ${lastBackupDate}`}
        icon="backup-restore"
        onPress={() => router.push('/backup')}
      />
      <ListRow
        title={deleteAllData.isPending ? 'Deleting…' : 'Delete all data'}
        icon="trash-can-outline"
        tone="error"
        trailing={null}
        isDisabled={deleteAllData.isPending}
        onPress={() => void confirmDeletion()}
      />
    </Section>
  );
}
