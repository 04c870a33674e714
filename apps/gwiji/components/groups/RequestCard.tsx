import { formatTzs, type JoinRequest } from '@gwiji/domain';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GAP, MIN_TOUCH_SIZE } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/common/useTheme';
import { SurfaceCard } from '../common/SurfaceCard';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { UserAvatar } from '../common/UserAvatar';
import { ReplyDeadlinePill } from '../inbox/ThreadStatusPill';

interface RequestCardProps extends PropsWithChildren {
  request: JoinRequest;
  isSelected: boolean;
  onToggle(): void;
}

/** `children` are the actions under the student. */
export function RequestCard({ request, isSelected, onToggle, children }: RequestCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SurfaceCard style={[styles.card, isSelected && styles.selectedCard]}>
      <Touchable role="checkbox" aria-checked={isSelected} onPress={onToggle} style={styles.student}>
        <UserAvatar name={request.studentName} photoUrl={request.studentPhotoUrl} />
        <View style={styles.text}>
          <ThemedText variant="bodyStrong" numberOfLines={2}>
            {request.studentName}
          </ThemedText>
          <ThemedText variant="detail" color="success">
            {t('groups.requests.paid', { price: formatTzs(request.priceTzs) })}
          </ThemedText>
          <View style={styles.deadline}>
            <ReplyDeadlinePill deadline={request.responseDeadlineAt} />
          </View>
        </View>
        <ThemedIcon
          name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isSelected ? 'accentText' : 'textSecondary'}
          size={24}
        />
      </Touchable>
      {children}
    </SurfaceCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: GAP },
  selectedCard: { borderColor: colors.accentText },
  student: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', gap: GAP },
  text: { flex: 1 },
  deadline: { flexDirection: 'row', marginTop: 6 },
}));
