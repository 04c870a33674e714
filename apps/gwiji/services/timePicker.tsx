import DateTimePicker from '@react-native-community/datetimepicker';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import type { ThemeName } from '../constants/theme';

export interface TimePickerProps {
  label: string;
  minuteOfDay: number;
  themeName: ThemeName;
  onChange(minuteOfDay: number): void;
  /** Asks the parent to unmount the picker. */
  onClose(): void;
}

export type TimePicker = ComponentType<TimePickerProps>;

/** A dialog on Android and an inline wheel on iOS. */
export function NativeTimePicker({ label, minuteOfDay, themeName, onChange, onClose }: TimePickerProps) {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="time"
      display="spinner"
      themeVariant={themeName}
      is24Hour
      // iOS has no 24-hour option and follows the locale.
      locale="en-GB"
      value={new Date(2000, 0, 1, 0, minuteOfDay)}
      onValueChange={(_event, time) => {
        if (Platform.OS === 'android') onClose();
        onChange(time.getHours() * 60 + time.getMinutes());
      }}
      onDismiss={onClose}
    />
  );
}
