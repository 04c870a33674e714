import { formatTzs, type Thread } from '@gwiji/domain';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP, GUTTER } from '../../constants/theme';
import { useDateFormatter } from '../../hooks/common/useDateFormatter';
import { ThemedText } from '../common/ThemedText';
import { TintedBanner } from '../common/TintedBanner';

/** States what a question paid, its reply deadline, or that it was refunded. */
export function PaymentBanner({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  const { state, replyDeadlineAt } = thread;
  const isRefund = state === 'declined' || state === 'refunded';

  return (
    <View style={styles.container}>
      <TintedBanner
        icon={isRefund ? 'arrow-u-left-top' : 'check-circle'}
        color={isRefund ? 'textSecondary' : 'success'}
      >
        <Trans
          i18nKey={`threads.payment.${isRefund ? state : 'paid'}`}
          values={{ gross: formatTzs(thread.priceTzs), net: formatTzs(thread.netTzs) }}
          components={{ amount: <ThemedText variant="detailStrong" /> }}
        />
        {state === 'awaitingReply' && replyDeadlineAt && (
          <ThemedText variant="detail" color="textSecondary">
            {'\n'}
            {t('threads.payment.deadline', { deadline: formatDayAndTime(replyDeadlineAt) })}
          </ThemedText>
        )}
      </TintedBanner>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: GUTTER, paddingTop: GAP, paddingBottom: 4 },
});
