import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ComponentType } from 'react';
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

const PICKER_OPTIONS = { mode: 'time', display: 'spinner' } as const;

const toDate = (minuteOfDay: number) => new Date(2000, 0, 1, 0, minuteOfDay);
const toMinuteOfDay = (time: Date) => time.getHours() * 60 + time.getMinutes();

/** The library's component would reset the wheels to `minuteOfDay` whenever a callback changes identity. */
function AndroidTimeDialog({ minuteOfDay, onChange, onClose }: TimePickerProps) {
  const handleDismiss = useEffectEvent(onClose);
  const handleConfirm = useEffectEvent((time: Date) => {
    onClose();
    onChange(toMinuteOfDay(time));
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...PICKER_OPTIONS,
      is24Hour: true,
      value: toDate(minuteOfDay),
      onValueChange: (_event, time) => handleConfirm(time),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss(PICKER_OPTIONS.mode);
  }, [minuteOfDay]);

  return null;
}

function IosTimeWheel({ label, minuteOfDay, themeName, onChange, onClose }: TimePickerProps) {
  return (
    <DateTimePicker
      {...PICKER_OPTIONS}
      accessibilityLabel={label}
      themeVariant={themeName}
      // iOS has no 24-hour option and follows the locale.
      locale="en-GB"
      value={toDate(minuteOfDay)}
      onValueChange={(_event, time) => onChange(toMinuteOfDay(time))}
      onDismiss={onClose}
    />
  );
}

export function NativeTimePicker(props: TimePickerProps) {
  return Platform.OS === 'android' ? <AndroidTimeDialog {...props} /> : <IosTimeWheel {...props} />;
}
