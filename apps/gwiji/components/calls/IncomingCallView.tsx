import { formatTzs, type Call } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { GAP, GUTTER } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { useIsOnline } from '../../hooks/app/useRuntime';
import { useIncomingCall } from '../../hooks/calls/useIncomingCall';
import { useBackButton } from '../../hooks/common/useBackButton';
import { ErrorMessage } from '../common/ErrorMessage';
import { PermissionSheet } from '../common/PermissionSheet';
import { ThemedText } from '../common/ThemedText';
import { TintedPill } from '../common/TintedPill';
import { RingingAvatar } from './RingingAvatar';
import { RoundCallButton } from './RoundCallButton';

export function IncomingCallView({ call, onAccept }: { call: Call; onAccept(): void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { accepting, rejecting, isAnswered, permissionPrompt } = useIncomingCall(call.id, onAccept);
  const isDisabled = isAnswered || !isOnline;
  // Back would otherwise act on the covered screen.
  useBackButton(true, () => undefined);
  useAnnouncement(t('calls.incoming.title'));

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.caller}>
        <ThemedText
          role="alert"
          aria-live="assertive"
          variant="overline"
          color="textSecondary"
          align="center"
        >
          {t('calls.incoming.title')}
        </ThemedText>
        <RingingAvatar call={call} />
        <View style={styles.details}>
          <ThemedText role="heading" variant="headline" align="center" numberOfLines={2}>
            {call.studentName}
          </ThemedText>
          <ThemedText color="textSecondary">
            {t('calls.minutesBooked', { minutes: call.bookedMinutes })}
          </ThemedText>
          <TintedPill
            icon="check-circle"
            color="success"
            label={t('calls.incoming.paid', { net: formatTzs(call.netTzs) })}
          />
        </View>
      </ScrollView>
      <View style={styles.footer}>
        {isOnline && <ErrorMessage error={accepting.error ?? rejecting.error} />}
        <View style={styles.buttons}>
          <RoundCallButton
            isLarge
            variant="end"
            icon="phone-hangup"
            label={t('calls.incoming.reject')}
            isDisabled={isDisabled}
            isLoading={rejecting.isRunning}
            onPress={rejecting.runAction}
          />
          <RoundCallButton
            isLarge
            variant="accept"
            icon="video"
            label={t('calls.incoming.accept')}
            isDisabled={isDisabled}
            isLoading={isAnswered && !rejecting.isRunning}
            onPress={accepting.runAction}
          />
        </View>
        <ThemedText variant="detail" color={isOnline ? 'textSecondary' : 'accentText'} align="center">
          {t(isOnline ? 'calls.incoming.rejectHint' : 'calls.incoming.offline')}
        </ThemedText>
      </View>
      <PermissionSheet prompt={permissionPrompt} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  caller: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 22, padding: GUTTER },
  details: { alignItems: 'center', gap: 8 },
  footer: {
    alignItems: 'center',
    gap: GUTTER,
    paddingHorizontal: GUTTER,
    paddingTop: GAP,
    paddingBottom: 28,
  },
  buttons: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'space-around' },
});
