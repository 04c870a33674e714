import { isErrorCode, type DomainError } from '@gwiji/domain';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';

/** A DomainError, or the error code that a schema issue carries as its message. */
export type DisplayedError = DomainError | string | null | undefined;

function translateError(error: DomainError | string, t: TFunction): string {
  const { errorCode, parameters } = typeof error === 'string' ? { errorCode: error, parameters: {} } : error;
  return t(`errors.${isErrorCode(errorCode) ? errorCode : 'invalidRequest'}`, { replace: parameters });
}

export function ErrorMessage({ error }: { error: DisplayedError }) {
  const { t } = useTranslation();
  const message = error ? translateError(error, t) : null;
  useAnnouncement(message);
  if (!message) return null;

  return (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
      <View style={styles.icon}>
        <ThemedIcon name="alert-circle-outline" size={15} color="danger" />
      </View>
      <ThemedText variant="detail" color="danger" style={styles.text}>
        {message}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 5 },
  icon: { paddingTop: 1 },
  text: { flexShrink: 1 },
});
