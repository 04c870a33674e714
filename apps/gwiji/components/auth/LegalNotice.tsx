import type { PropsWithChildren } from 'react';
import { Trans } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePlatformConfig } from '../../hooks/app/usePlatformConfig';
import { openExternalUrl } from '../../lib/links';
import { ThemedText } from '../common/ThemedText';

function LegalLink({ url, children }: PropsWithChildren<{ url: string | null | undefined }>) {
  if (!url) return children;
  return (
    <ThemedText
      role="link"
      variant="caption"
      color="info"
      onPress={() => openExternalUrl(url)}
      style={styles.link}
    >
      {children}
    </ThemedText>
  );
}

export function LegalNotice() {
  const config = usePlatformConfig();
  return (
    <ThemedText variant="caption" color="textSecondary" align="center">
      <Trans
        i18nKey="auth.legalNotice"
        components={{
          terms: <LegalLink url={config?.termsUrl} />,
          privacy: <LegalLink url={config?.privacyUrl} />,
        }}
      />
    </ThemedText>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
