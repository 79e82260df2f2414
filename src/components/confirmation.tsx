import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './button';
import { Sheet } from './sheet';
import { SheetHost } from './sheet-host';
import { Text } from './text';
import { SPACING } from './theme';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type AskConfirmation = (question: Question) => Promise<boolean>;

const ConfirmationContext = createContext<AskConfirmation>(() => Promise.resolve(false));

/** Returns a function that asks the user a question and resolves to whether they confirmed. */
export function useConfirmation(): AskConfirmation {
  return useContext(ConfirmationContext);
}

/** Contains the `SheetHost`, so that a sheet's content can ask for confirmation too. */
export function ConfirmationProvider({ children }: { children: ReactNode }) {
  const [pending, setPending] = useState<(Question & { resolve: (isConfirmed: boolean) => void }) | null>(
    null,
  );
  const askConfirmation = useCallback<AskConfirmation>(
    (question) => new Promise((resolve) => setPending({ ...question, resolve })),
    [],
  );

  function answerQuestion(isConfirmed: boolean) {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  return (
    <ConfirmationContext value={askConfirmation}>
      <SheetHost>
        {children}
        {pending && (
          <Sheet title={pending.title} onDismiss={() => answerQuestion(false)}>
            {pending.message !== undefined && <Text>{pending.message}</Text>}
            <View style={styles.actions}>
              <Button
                label={pending.confirmLabel}
                variant={pending.isDestructive ? 'destructive-filled' : 'primary'}
                onPress={() => answerQuestion(true)}
              />
              <Button
                label={pending.cancelLabel ?? 'Cancel'}
                variant="text"
                onPress={() => answerQuestion(false)}
              />
            </View>
          </Sheet>
        )}
      </SheetHost>
    </ConfirmationContext>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.sm } });
