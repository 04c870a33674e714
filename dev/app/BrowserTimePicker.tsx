import { formatMinuteOfDay } from '@gwiji/app/lib/dates';
import type { TimePickerProps } from '@gwiji/app/services/timePicker';
import { MINUTE_MS } from '@gwiji/domain';

export function BrowserTimePicker({ label, minuteOfDay, themeName, onChange }: TimePickerProps) {
  return (
    <input
      type="time"
      aria-label={label}
      defaultValue={formatMinuteOfDay(minuteOfDay)}
      onChange={({ target }) => target.value && onChange(target.valueAsNumber / MINUTE_MS)}
      style={{ colorScheme: themeName, padding: 12, border: 0, borderRadius: 10, fontSize: 18 }}
    />
  );
}
