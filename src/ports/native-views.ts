import type { ComponentType } from 'react';
import type { CalendarDate } from '../domain/calendar-date';
import type { MapContent } from '../domain/map-content';

export interface NativeMapProps extends MapContent {
  isDark: boolean;
  colors: { selected: string; unselected: string; outline: string; text: string };
  onMarkerPress?: (markerId: string) => void;
}

/** Mounting the picker opens it. */
export interface NativeDatePickerProps {
  value: CalendarDate;
  maximumDate?: CalendarDate;
  colors: { accent: string; surface: string; backdrop: string };
  onSelect: (date: CalendarDate) => void;
  onDismiss: () => void;
}

/** Views that need native code. The entry point supplies the implementations. */
export interface NativeViews {
  Map: ComponentType<NativeMapProps>;
  DatePicker: ComponentType<NativeDatePickerProps>;
}
