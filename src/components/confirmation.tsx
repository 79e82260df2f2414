import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './button';
import { Sheet } from './sheet';
import { SheetHost } from './sheet-host';
import { Text } from './text';
import { SPACING } from './theme';

interface ConfirmationPrompt {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (prompt: ConfirmationPrompt) => Promise<boolean>;

const ConfirmationContext = createContext<RequestConfirmation>(() => Promise.resolve(false));

/** Returns a function that shows a prompt and resolves to whether the user confirmed it. */
export function useConfirmation(): RequestConfirmation {
  return useContext(ConfirmationContext);
}

/** Contains the `SheetHost`, so that a sheet's content can ask for confirmation too. */
export function ConfirmationProvider({ children }: { children: ReactNode }) {
  const [pending, setPending] = useState<
    (ConfirmationPrompt & { resolve: (isConfirmed: boolean) => void }) | null
  >(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    (prompt) => new Promise((resolve) => setPending({ ...prompt, resolve })),
    [],
  );

  function resolvePrompt(isConfirmed: boolean) {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      <SheetHost>
        {children}
        {pending && (
          <Sheet title={pending.title} onDismiss={() => resolvePrompt(false)}>
            {pending.message !== undefined && <Text>{pending.message}</Text>}
            <View style={styles.actions}>
              <Button
                label={pending.confirmLabel}
                variant={pending.isDestructive ? 'destructive-filled' : 'primary'}
                onPress={() => resolvePrompt(true)}
              />
              <Button
                label={pending.cancelLabel ?? 'Cancel'}
                variant="text"
                onPress={() => resolvePrompt(false)}
              />
            </View>
          </Sheet>
        )}
      </SheetHost>
    </ConfirmationContext>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.sm } });
