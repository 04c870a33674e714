import { isCallFinished, type Call } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP, type ColorName } from '../../constants/theme';
import { useDateFormatter } from '../../hooks/common/useDateFormatter';
import { describeCallState } from '../../lib/calls/formatting';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/SurfaceCard';
import type { IconName } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';
import { TintedBanner } from '../common/TintedBanner';
import { UserAvatar } from '../common/UserAvatar';
import { LargeAmount } from '../wallet/LargeAmount';
import { CallBreakdown } from './CallBreakdown';

const RESULT_APPEARANCE = {
  open: { icon: 'video-outline', color: 'info' },
  earned: { icon: 'check', color: 'success' },
  refunded: { icon: 'arrow-u-left-top', color: 'textSecondary' },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

function CallResult({ call }: { call: Call }) {
  const { t } = useTranslation();
  const isFinished = isCallFinished(call);
  const isRefunded = call.grossTzs === 0;
  const finishedResult = isRefunded ? 'refunded' : 'earned';
  return (
    <View style={styles.result}>
      <IconCircle {...RESULT_APPEARANCE[isFinished ? finishedResult : 'open']} size={72} />
      <ThemedText color="textSecondary" style={styles.label}>
        {t(isFinished ? 'calls.summary.earned' : 'calls.summary.willEarn')}
      </ThemedText>
      <LargeAmount amountTzs={call.netTzs} />
      <ThemedText variant="detail" color={isRefunded ? 'textSecondary' : 'success'} align="center">
        {t(isRefunded ? 'calls.summary.refunded' : 'calls.summary.inWallet')}
      </ThemedText>
    </View>
  );
}

/** The result, the student and the amounts of a call in any state. */
export function CallDetails({ call }: { call: Call }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  return (
    <>
      <CallResult call={call} />
      <RowGroup>
        <ListRow
          title={call.studentName}
          detail={`${formatDayAndTime(call.scheduledAt)} · ${describeCallState(call, t)}`}
          leading={<UserAvatar name={call.studentName} photoUrl={call.studentPhotoUrl} />}
        />
      </RowGroup>
      {call.state === 'scheduled' && (
        <TintedBanner icon="information-outline" color="info">
          {t('calls.upcoming.hint')}
        </TintedBanner>
      )}
      <CallBreakdown call={call} />
    </>
  );
}

const styles = StyleSheet.create({
  result: { alignItems: 'center', paddingTop: 4, paddingBottom: GAP },
  label: { marginTop: GAP },
});
