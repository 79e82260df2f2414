import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Button } from '../../components/button';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import type { TransferProgress } from './use-transfer';

/** Only Cancel closes it, so that a stray tap on the backdrop discards no work. */
export function ProgressSheet({ title, percent, onCancel }: TransferProgress & { title: string }) {
  const isFinishing = percent >= 100;
  return (
    <Sheet title={title}>
      <View>
        <ProgressBar aria-label={title} progress={percent / 100} />
      </View>
      <Text tone="muted">{isFinishing ? 'Finishing…' : `${percent}% done. Keep the app open.`}</Text>
      <Button label="Cancel" variant="text" isDisabled={isFinishing} onPress={onCancel} />
    </Sheet>
  );
}
