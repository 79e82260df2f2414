import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Button, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { fromLocalDate, toLocalDate } from '../../domain/calendar-date';
import type { NativeDatePickerProps } from '../../ports/native-views';

function AndroidDateDialog({ value, maximumDate, onSelect, onDismiss }: NativeDatePickerProps) {
  // The library resets the open dialog to `value` whenever a callback changes, so it is rendered once.
  const [dialog] = useState(() => (
    <DateTimePicker
      mode="date"
      value={toLocalDate(value)}
      maximumDate={maximumDate ? toLocalDate(maximumDate) : undefined}
      onValueChange={(_event, date) => onSelect(fromLocalDate(date))}
      onDismiss={onDismiss}
    />
  ));
  return dialog;
}

/** The calendar also reports a change when its month wheel turns, so the choice is confirmed with Done. */
function IosDateDialog({ value, maximumDate, colors, onSelect, onDismiss }: NativeDatePickerProps) {
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <Pressable role="button" aria-label="Cancel" style={StyleSheet.absoluteFill} onPress={onDismiss} />
        <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
          <DateTimePicker
            mode="date"
            display="inline"
            accentColor={colors.accent}
            value={toLocalDate(selectedDate)}
            maximumDate={maximumDate ? toLocalDate(maximumDate) : undefined}
            onValueChange={(_event, date) => setSelectedDate(fromLocalDate(date))}
          />
          <Button title="Done" color={colors.accent} onPress={() => onSelect(selectedDate)} />
        </View>
      </View>
    </Modal>
  );
}

export const DeviceDatePicker = Platform.OS === 'ios' ? IosDateDialog : AndroidDateDialog;

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: { padding: 8, borderRadius: 16 },
});
