import type { BookingStatus } from '@gwiji/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useScheduleSummary } from '../../hooks/profile/useScheduleSummary';
import { BottomSheet } from '../common/BottomSheet';
import { MenuRow } from '../common/MenuRow';
import { RowGroup } from '../common/SurfaceCard';
import { ThemedText } from '../common/ThemedText';
import { PauseBookingsCard } from '../settings/PauseBookingsCard';

interface BookingStatusSheetProps {
  title: string;
  statusKind: BookingStatus['kind'];
  onDismiss(): void;
}

export function BookingStatusSheet({ title, statusKind, onDismiss }: BookingStatusSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scheduleSummary = useScheduleSummary();

  function openAvailability(): void {
    onDismiss();
    navigation.navigate('Availability');
  }

  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <ThemedText color="textSecondary">{t(`inbox.bookingStatuses.${statusKind}.body`)}</ThemedText>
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
  );
}
