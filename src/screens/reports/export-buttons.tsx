import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { ListRow } from '../../components/list-row';
import { Section } from '../../components/section';
import { Sheet } from '../../components/sheet';
import { SPACING } from '../../components/theme';
import { useToast } from '../../components/toast';
import { formatCount } from '../../domain/format-count';
import type { Report } from '../../domain/reports/report';
import { useServices } from '../../hooks/use-services';

interface ExportChoice {
  title: string;
  description: string;
  isAvailable: boolean;
  exportFile: () => Promise<void>;
}

interface ExportButtonProps {
  label: string;
  variant: 'primary' | 'secondary';
  choices: ExportChoice[];
}

/** Exports at once if only one choice is available, and otherwise asks. */
function ExportButton({ label, variant, choices }: ExportButtonProps) {
  const [isChoosing, setIsChoosing] = useState(false);
  const { mutate, isPending } = useMutation({ mutationFn: (choice: ExportChoice) => choice.exportFile() });
  const availableChoices = choices.filter((choice) => choice.isAvailable);
  const onlyChoice = availableChoices.length === 1 ? availableChoices[0] : undefined;

  function startExport(choice: ExportChoice) {
    setIsChoosing(false);
    mutate(choice);
  }

  return (
    <>
      <Button
        label={label}
        variant={variant}
        isBusy={isPending}
        style={styles.button}
        onPress={() => (onlyChoice ? startExport(onlyChoice) : setIsChoosing(true))}
      />
      {isChoosing && (
        <Sheet title={label} onDismiss={() => setIsChoosing(false)}>
          <Section>
            {availableChoices.map((choice) => (
              <ListRow
                key={choice.title}
                title={choice.title}
                description={choice.description}
                onPress={() => startExport(choice)}
              />
            ))}
          </Section>
        </Sheet>
      )}
    </>
  );
}

export function ExportButtons({ report }: { report: Report }) {
  const { reports } = useServices();
  const showToast = useToast();
  const { trips, expenses } = report;
  const photoCount = expenses.filter((expense) => expense.photoPath !== null).length;

  async function exportPdf(options: { includesPhotos: boolean }) {
    const result = await reports.exportPdf(report, options);
    if (result.kind === 'too-large')
      showToast('That’s too much for one PDF. Choose a shorter period or fewer vehicles.');
  }

  const csvChoices = [
    {
      title: 'Trips',
      description: formatCount(trips.length, 'row'),
      isAvailable: trips.length > 0,
      exportFile: () => reports.exportTripsCsv(report),
    },
    {
      title: 'Expenses',
      description: formatCount(expenses.length, 'row'),
      isAvailable: expenses.length > 0,
      exportFile: () => reports.exportExpensesCsv(report),
    },
  ];
  const pdfChoices = [
    {
      title: 'Report only',
      description: 'Summary, trips, expenses and emissions',
      isAvailable: true,
      exportFile: () => exportPdf({ includesPhotos: false }),
    },
    {
      title: 'Report with receipts',
      description: formatCount(photoCount, 'photo'),
      isAvailable: photoCount > 0,
      exportFile: () => exportPdf({ includesPhotos: true }),
    },
  ];

  return (
    <View style={styles.row}>
      <ExportButton label="Export CSV" variant="secondary" choices={csvChoices} />
      <ExportButton label="Export PDF" variant="primary" choices={pdfChoices} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
