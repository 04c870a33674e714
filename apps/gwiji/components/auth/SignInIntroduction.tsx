import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GAP } from '../../constants/theme';
import { BrandLogo } from '../common/BrandLogo';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';
import { TintedPill } from '../common/TintedPill';

const BENEFITS = [
  { name: 'questions', icon: 'message-text-outline' },
  { name: 'calls', icon: 'video-outline' },
  { name: 'withdrawals', icon: 'cellphone-arrow-down' },
] as const;

/** Below this height the benefits would push the contact field off the screen. */
const MIN_HEIGHT_FOR_BENEFITS = 660;

export function SignInIntroduction() {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const benefits = height / fontScale >= MIN_HEIGHT_FOR_BENEFITS ? BENEFITS : [];
  return (
    <View style={styles.container}>
      <View style={[styles.row, styles.brand]}>
        <BrandLogo size={46} />
        <ThemedText variant="headline">{t('common.appName')}</ThemedText>
        <TintedPill color="accentText" label={t('auth.audience')} />
      </View>
      <ThemedText role="heading" variant="headline" style={styles.headline}>
        {t('auth.headline')}
        {'\n'}
        <ThemedText variant="headline" color="accentText">
          {t('auth.headlineAccent')}
        </ThemedText>
      </ThemedText>
      {benefits.map(({ name, icon }) => (
        <View key={name} style={styles.row}>
          <ThemedIcon name={icon} color="info" size={20} />
          <ThemedText color="textSecondary" style={styles.benefit}>
            {t(`auth.benefits.${name}`)}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: GAP, paddingHorizontal: 4, paddingBottom: GAP },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  brand: { flexWrap: 'wrap', marginBottom: 28 },
  headline: { marginBottom: 4 },
  benefit: { flex: 1 },
});
