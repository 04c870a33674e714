import type { BookingStatus } from '@gwiji/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createTint, MIN_TOUCH_SIZE, RADIUS, type ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/common/useTheme';
import { useBookingStatus } from '../../hooks/inbox/useBookingStatus';
import { formatMinuteOfDay } from '../../lib/dates';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { BookingStatusSheet } from './BookingStatusSheet';

const BOOKING_STATUS_COLORS: Record<BookingStatus['kind'], ColorName> = {
  open: 'success',
  closed: 'textSecondary',
  paused: 'accentText',
};

/** Shows whether the expert is open, closed or paused, and opens the controls for it. */
export function BookingStatusButton() {
  const { t } = useTranslation();
  const colors = useColors();
  const status = useBookingStatus();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!status) return null;

  const color = BOOKING_STATUS_COLORS[status.kind];
  const label =
    status.kind === 'open' && status.closingMinute !== null
      ? t('inbox.openUntil', { time: formatMinuteOfDay(status.closingMinute) })
      : t(`inbox.bookingStatuses.${status.kind}.label`);

  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)} style={styles.touchTarget}>
        <View style={[styles.pill, createTint(colors[color])]}>
          <ThemedIcon name="circle" size={9} color={color} />
          <ThemedText variant="detailStrong" color={color} style={styles.label}>
            {label}
          </ThemedText>
          <ThemedIcon name="chevron-down" size={16} color={color} />
        </View>
      </Touchable>
      {isSheetOpen && (
        <BookingStatusSheet title={label} statusKind={status.kind} onDismiss={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  touchTarget: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingLeft: 12,
    paddingRight: 8,
    paddingVertical: 7,
    borderRadius: RADIUS.sheet,
  },
  label: { flexShrink: 1 },
});
