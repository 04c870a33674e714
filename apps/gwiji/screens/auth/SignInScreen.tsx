import { TANZANIA_CALLING_CODE } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LegalNotice } from '../../components/auth/LegalNotice';
import { SignInIntroduction } from '../../components/auth/SignInIntroduction';
import { AccentGlow } from '../../components/common/AccentGlow';
import { ChoiceChip } from '../../components/common/ChoiceChip';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SegmentedTabs } from '../../components/common/SegmentedTabs';
import { TextField } from '../../components/common/TextField';
import { ThemedButton } from '../../components/common/ThemedButton';
import { usePreference } from '../../hooks/app/useRuntime';
import { useContactForm } from '../../hooks/auth/useContactForm';
import type { ScreenProps } from '../../navigation/routes';

const CONTACT_KINDS = ['phone', 'email'] as const;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const [locale, setLocale] = usePreference('locale');
  const otherLocale = locale === 'en' ? 'sw' : 'en';
  const { contactKind, selectContactKind, input, setInput, submission } = useContactForm(
    (contact, resendDelaySeconds) => navigation.navigate('SignInCode', { contact, resendDelaySeconds }),
  );
  const isPhone = contactKind === 'phone';
  const hasCallingCode = input.includes('+') || input.startsWith('255');

  return (
    <ScreenFrame
      backdrop={
        <View style={styles.glow}>
          <AccentGlow corner="right" />
        </View>
      }
    >
      <ScrollContent
        footer={
          <>
            <ThemedButton
              label={
                submission.error?.errorCode === 'unreachable' ? t('common.tryAgain') : t('auth.sendCode')
              }
              isLoading={submission.isRunning}
              onPress={submission.runAction}
            />
            <LegalNotice />
          </>
        }
      >
        <View style={styles.language}>
          <ChoiceChip
            icon="translate"
            label={t('common.languageName', { lng: otherLocale })}
            onPress={() => setLocale(otherLocale)}
          />
        </View>
        <SignInIntroduction />
        <SegmentedTabs
          tabs={CONTACT_KINDS.map((value) => ({ value, label: t(`auth.${value}.tab`) }))}
          selectedValue={contactKind}
          onSelect={selectContactKind}
        />
        <TextField
          key={contactKind}
          label={t(`auth.${contactKind}.label`)}
          placeholder={t(`auth.${contactKind}.placeholder`)}
          prefix={isPhone && !hasCallingCode ? TANZANIA_CALLING_CODE : undefined}
          inputMode={isPhone ? 'tel' : 'email'}
          autoComplete={isPhone ? 'tel' : 'email'}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          value={input}
          onChangeText={setInput}
          onSubmitEditing={() => submission.runAction()}
          error={submission.error}
        />
      </ScrollContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 300 },
  language: { alignItems: 'flex-end', marginTop: 4, marginBottom: -8 },
});
