import { mergeSlots, slotsSchema, type AvailabilitySlot } from '@gwiji/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DISPLAYED_WEEKDAYS,
  isSameSchedule,
  OFFICE_HOURS,
  SCHEDULE_PRESETS,
} from '../../lib/profile/schedules';
import { ChipGroup, ChoiceChip } from '../common/ChoiceChip';
import { ErrorMessage } from '../common/ErrorMessage';
import { RowGroup } from '../common/SurfaceCard';
import { ThemedButton } from '../common/ThemedButton';
import { ThemedText } from '../common/ThemedText';
import { TintedBanner } from '../common/TintedBanner';
import { OpeningHoursSheet } from './OpeningHoursSheet';
import { WeekdayRow } from './WeekdayRow';

interface ScheduleEditorProps {
  slots: AvailabilitySlot[];
  onChange(slots: AvailabilitySlot[]): void;
}

export function ScheduleEditor({ slots, onChange }: ScheduleEditorProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<{ editedSlot: AvailabilitySlot | null } | null>(null);

  function setWeekdayOpen(weekday: number, isOpen: boolean): void {
    onChange(
      isOpen
        ? mergeSlots([...slots, { weekday, ...OFFICE_HOURS }])
        : slots.filter((slot) => slot.weekday !== weekday),
    );
  }

  return (
    <>
      <ChipGroup>
        {SCHEDULE_PRESETS.map((preset) => (
          <ChoiceChip
            key={preset.name}
            role="radio"
            label={t(`availability.presets.${preset.name}`)}
            isSelected={isSameSchedule(slots, preset.slots)}
            onPress={() => onChange(preset.slots)}
          />
        ))}
      </ChipGroup>
      {slots.length === 0 && (
        <TintedBanner icon="alert-outline" color="accentText">
          {t('availability.alwaysClosedWarning')}
        </TintedBanner>
      )}
      <ErrorMessage error={slotsSchema.safeParse(slots).error?.issues[0]?.message} />
      <RowGroup>
        {DISPLAYED_WEEKDAYS.map((weekday) => (
          <WeekdayRow
            key={weekday}
            weekday={weekday}
            slots={slots.filter((slot) => slot.weekday === weekday)}
            onOpenChange={(isOpen) => setWeekdayOpen(weekday, isOpen)}
            onEditSlot={(editedSlot) => setOpenSheet({ editedSlot })}
          />
        ))}
      </RowGroup>
      <ThemedButton
        variant="secondary"
        icon="plus"
        label={t('availability.addHours')}
        onPress={() => setOpenSheet({ editedSlot: null })}
      />
      <ThemedText variant="detail" color="textSecondary" align="center">
        {t('availability.timeZone')}
      </ThemedText>
      {openSheet && (
        <OpeningHoursSheet
          slots={slots}
          editedSlot={openSheet.editedSlot}
          onChange={onChange}
          onDismiss={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
