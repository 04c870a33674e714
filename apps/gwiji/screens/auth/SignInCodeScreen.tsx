import { formatContact } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ResendButton } from '../../components/auth/ResendButton';
import { IconCircle } from '../../components/common/IconCircle';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScrollContent } from '../../components/common/ScrollContent';
import { TextField } from '../../components/common/TextField';
import { ThemedButton } from '../../components/common/ThemedButton';
import { ThemedText } from '../../components/common/ThemedText';
import { BackBar } from '../../components/common/TitleBar';
import { FONT_FAMILIES } from '../../constants/theme';
import { useCodeForm } from '../../hooks/auth/useCodeForm';
import type { ScreenProps } from '../../navigation/routes';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>) {
  const { t } = useTranslation();
  const { contact, resendDelaySeconds } = route.params;
  const { code, changeCode, verification, resend, resendAllowedAt } = useCodeForm(
    contact,
    resendDelaySeconds,
  );
  const isUnreachable = verification.error?.errorCode === 'unreachable';

  return (
    <ScreenFrame>
      <BackBar />
      <ScrollContent
        footer={
          <ThemedButton
            label={isUnreachable ? t('common.tryAgain') : t('auth.signIn')}
            isLoading={verification.isRunning}
            onPress={() => verification.runAction(code)}
          />
        }
      >
        <IconCircle
          icon={contact.kind === 'phone' ? 'message-lock-outline' : 'email-lock-outline'}
          color="accentText"
          size={56}
        />
        <View style={styles.introduction}>
          <ThemedText role="heading" variant="headline">
            {t('auth.codeTitle')}
          </ThemedText>
          <ThemedText color="textSecondary">{t(`auth.${contact.kind}.sentTo`)}</ThemedText>
          <ThemedText variant="bodyStrong">{formatContact(contact)}</ThemedText>
        </View>
        <TextField
          label={t('auth.codeLabel')}
          placeholder="••••••"
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          value={code}
          onChangeText={changeCode}
          error={verification.error ?? resend.error}
          hint={
            <ThemedText variant="detail" color="textSecondary">
              {t('auth.codeHint')}
            </ThemedText>
          }
          style={styles.codeInput}
        />
        <ResendButton key={resendAllowedAt.getTime()} allowedAt={resendAllowedAt} resend={resend} />
      </ScrollContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 2, marginBottom: 8 },
  codeInput: {
    minHeight: 62,
    fontFamily: FONT_FAMILIES.heading,
    fontSize: 30,
    letterSpacing: 10,
    textAlign: 'center',
  },
});
