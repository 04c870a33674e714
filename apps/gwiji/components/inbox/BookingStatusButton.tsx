import type { BookingStatus } from '@gwiji/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createTint, MIN_TOUCH_SIZE, RADIUS, type ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/common/useTheme';
import { useBookingStatus } from '../../hooks/inbox/useBookingStatus';
import { useScheduleSummary } from '../../hooks/profile/useScheduleSummary';
import { formatMinuteOfDay } from '../../lib/dates';
import { BottomSheet } from '../common/BottomSheet';
import { MenuRow } from '../common/MenuRow';
import { RowGroup } from '../common/SurfaceCard';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { PauseBookingsCard } from '../settings/PauseBookingsCard';

const BOOKING_STATUS_COLORS: Record<BookingStatus['kind'], ColorName> = {
  open: 'success',
  closed: 'textSecondary',
  paused: 'accentText',
};

/** Shows whether the expert is open, closed or paused, and opens the controls for it. */
export function BookingStatusButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const status = useBookingStatus();
  const scheduleSummary = useScheduleSummary();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!status) return null;

  const color = BOOKING_STATUS_COLORS[status.kind];
  const label =
    status.kind === 'open' && status.closingMinute !== null
      ? t('inbox.openUntil', { time: formatMinuteOfDay(status.closingMinute) })
      : t(`inbox.bookingStatuses.${status.kind}.label`);

  function openAvailability(): void {
    setIsSheetOpen(false);
    navigation.navigate('Availability');
  }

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
        <BottomSheet title={label} onDismiss={() => setIsSheetOpen(false)}>
          <ThemedText color="textSecondary">{t(`inbox.bookingStatuses.${status.kind}.body`)}</ThemedText>
          <PauseBookingsCard />
          <RowGroup>
            <MenuRow
              icon="calendar-clock-outline"
              title={t('availability.title')}
              value={scheduleSummary}
              onPress={openAvailability}
            />
          </RowGroup>
        </BottomSheet>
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
