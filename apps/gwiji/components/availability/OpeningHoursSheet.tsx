import { addOpeningHours, MINUTES_PER_DAY, type AvailabilitySlot, type OpeningHours } from '@gwiji/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GAP, RADIUS } from '../../constants/theme';
import { usePreference, useServices } from '../../hooks/app/useRuntime';
import { useDateFormatter } from '../../hooks/common/useDateFormatter';
import { createThemedStyles } from '../../hooks/common/useTheme';
import { formatMinuteOfDay } from '../../lib/dates';
import { DISPLAYED_WEEKDAYS, OFFICE_HOURS, replaceOpeningHours } from '../../lib/profile/schedules';
import type { SheetProps } from '../common/BottomSheet';
import { ChipGroup, ChoiceChip } from '../common/ChoiceChip';
import { ErrorMessage } from '../common/ErrorMessage';
import { FormSheet } from '../common/FormSheet';
import { ThemedButton } from '../common/ThemedButton';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';

const TIME_FIELDS = ['startMinute', 'endMinute'] as const;
type TimeField = (typeof TIME_FIELDS)[number];

const NEW_HOURS = { weekday: 1, ...OFFICE_HOURS };

interface OpeningHoursSheetProps extends SheetProps {
  slots: AvailabilitySlot[];
  /** Null when hours are added. */
  editedSlot: AvailabilitySlot | null;
  onChange(slots: AvailabilitySlot[]): void;
}

export function OpeningHoursSheet({ slots, editedSlot, onChange, onDismiss }: OpeningHoursSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { TimePicker } = useServices();
  const [themeName] = usePreference('themeName');
  const { formatWeekday } = useDateFormatter();
  const { weekday: initialWeekday, ...initialRange } = editedSlot ?? NEW_HOURS;
  const [initialHours] = useState<OpeningHours>({ weekdays: [initialWeekday], ...initialRange });
  const [hours, setHours] = useState(initialHours);
  const [pickedField, setPickedField] = useState<TimeField | null>(null);
  const result = editedSlot ? replaceOpeningHours(slots, editedSlot, hours) : addOpeningHours(slots, hours);

  function toggleWeekday(weekday: number): void {
    const { weekdays } = hours;
    setHours({
      ...hours,
      weekdays: weekdays.includes(weekday)
        ? weekdays.filter((selected) => selected !== weekday)
        : [...weekdays, weekday],
    });
  }

  function setTime(field: TimeField, minuteOfDay: number): void {
    setHours({
      ...hours,
      [field]: field === 'endMinute' && minuteOfDay === 0 ? MINUTES_PER_DAY : minuteOfDay,
    });
  }

  function applySlots(nextSlots: AvailabilitySlot[]): void {
    onChange(nextSlots);
    onDismiss();
  }

  return (
    <FormSheet
      isDirty={hours !== initialHours}
      title={editedSlot ? t('availability.editHours') : t('availability.addHours')}
      onDismiss={onDismiss}
    >
      <ChipGroup>
        {DISPLAYED_WEEKDAYS.map((weekday) => (
          <ChoiceChip
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday, 'short')}
            isSelected={hours.weekdays.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </ChipGroup>
      <View style={styles.times}>
        {TIME_FIELDS.map((field) => (
          <Touchable
            key={field}
            onPress={() => setPickedField(field)}
            style={[styles.time, field === pickedField && styles.pickedTime]}
          >
            <ThemedText variant="detail" color="textSecondary">
              {t(`availability.${field}`)}
            </ThemedText>
            <ThemedText variant="title">{formatMinuteOfDay(hours[field])}</ThemedText>
          </Touchable>
        ))}
      </View>
      {pickedField && (
        <TimePicker
          key={pickedField}
          label={t(`availability.${pickedField}`)}
          minuteOfDay={hours[pickedField] % MINUTES_PER_DAY}
          themeName={themeName}
          onChange={(minuteOfDay) => setTime(pickedField, minuteOfDay)}
          onClose={() => setPickedField(null)}
        />
      )}
      {hours.endMinute < hours.startMinute && (
        <ThemedText variant="detail" color="textSecondary">
          {t('availability.overnight')}
        </ThemedText>
      )}
      {!result.ok && <ErrorMessage error={result.errorCode} />}
      <ThemedButton
        label={t('common.done')}
        isDisabled={!result.ok}
        onPress={() => result.ok && applySlots(result.value)}
      />
      {editedSlot && (
        <ThemedButton
          variant="secondary"
          label={t('availability.removeHours')}
          onPress={() =>
            applySlots(
              slots.filter(
                (slot) => slot.weekday !== editedSlot.weekday || slot.startMinute !== editedSlot.startMinute,
              ),
            )
          }
        />
      )}
    </FormSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  times: { flexDirection: 'row', gap: GAP },
  time: {
    flex: 1,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceRaised,
  },
  pickedTime: { borderColor: colors.accentText },
}));
