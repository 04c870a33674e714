import { MINUTES_PER_DAY, type AvailabilitySlot } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useDateFormatter } from '../../hooks/common/useDateFormatter';
import { formatMinuteOfDay } from '../../lib/dates';
import { ChipGroup, ChoiceChip } from '../common/ChoiceChip';
import { SwitchIndicator } from '../common/SwitchRow';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';

interface WeekdayRowProps {
  weekday: number;
  slots: AvailabilitySlot[];
  onOpenChange(isOpen: boolean): void;
  onEditSlot(slot: AvailabilitySlot): void;
}

export function WeekdayRow({ weekday, slots, onOpenChange, onEditSlot }: WeekdayRowProps) {
  const { t } = useTranslation();
  const { formatWeekday } = useDateFormatter();
  const weekdayName = formatWeekday(weekday, 'long');
  const isOpen = slots.length > 0;

  function formatRange({ startMinute, endMinute }: AvailabilitySlot): string {
    return endMinute - startMinute === MINUTES_PER_DAY
      ? t('availability.allDay')
      : `${formatMinuteOfDay(startMinute)}–${formatMinuteOfDay(endMinute)}`;
  }

  return (
    <View style={styles.row}>
      <ThemedText variant="bodyStrong" style={styles.weekday}>
        {formatWeekday(weekday, 'short')}
      </ThemedText>
      <View style={styles.ranges}>
        {!isOpen && (
          <ThemedText variant="detail" color="textSecondary">
            {t('availability.closed')}
          </ThemedText>
        )}
        <ChipGroup>
          {slots.map((slot) => (
            <ChoiceChip
              key={slot.startMinute}
              icon="pencil-outline"
              label={formatRange(slot)}
              accessibilityLabel={`${weekdayName}, ${formatRange(slot)}`}
              onPress={() => onEditSlot(slot)}
            />
          ))}
        </ChipGroup>
      </View>
      <Touchable
        role="switch"
        aria-label={weekdayName}
        aria-checked={isOpen}
        onPress={() => onOpenChange(!isOpen)}
        style={styles.switch}
      >
        <SwitchIndicator isOn={isOpen} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 1 },
  weekday: { minWidth: 48 },
  ranges: { flex: 1 },
  switch: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
