import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './button';

interface Props {
  label?: string;
  /** Shows the content without a tap, for example because a field in it has an error. */
  isForcedOpen?: boolean;
  children: ReactNode;
}

export function MoreDetails({ label = 'More details', isForcedOpen = false, children }: Props) {
  const [isOpen, setIsOpen] = useState(isForcedOpen);
  if (isForcedOpen && !isOpen) setIsOpen(true);
  if (isOpen) return children;
  return (
    <Button
      label={label}
      variant="text"
      icon="chevron-down"
      style={styles.button}
      onPress={() => setIsOpen(true)}
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', paddingLeft: 0 } });
