import { getPaidMinutes, type LiveCall } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHeartbeatState } from '../../hooks/calls/useCallHeartbeat';
import { getRemainingSeconds, isEndingSoon } from '../../lib/calls/callNotices';
import { formatTimer } from '../../lib/calls/formatting';
import { ThemedText } from '../common/ThemedText';

function RemainingTime({ call }: { call: LiveCall }) {
  const remainingSeconds = useHeartbeatState(({ serverNow }) => getRemainingSeconds(call, serverNow));
  return (
    <ThemedText
      role="timer"
      variant="amountLarge"
      color={isEndingSoon(remainingSeconds) ? 'accentText' : 'textPrimary'}
      style={styles.digits}
    >
      {remainingSeconds === null ? '--:--' : formatTimer(remainingSeconds)}
    </ThemedText>
  );
}

export function CallTimer({ call }: { call: LiveCall }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <RemainingTime call={call} />
      <ThemedText variant="detail">
        {t('calls.live.leftOf', { total: formatTimer(getPaidMinutes(call) * 60) })}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  digits: { fontVariant: ['tabular-nums'] },
});
