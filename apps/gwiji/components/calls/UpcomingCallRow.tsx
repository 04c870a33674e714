import type { Call } from '@gwiji/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { ThemedButton } from '../common/ThemedButton';
import { ButtonRow } from './ButtonRow';
import { CallRow } from './CallRow';
import { CancelCallSheet } from './CancelCallSheet';

export const UpcomingCallRow = memo(function UpcomingCallRow({ call }: { call: Call }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isCancelling, setIsCancelling] = useState(false);
  const isScheduled = call.state === 'scheduled';

  return (
    <View style={styles.row}>
      <CallRow call={call} />
      <ButtonRow>
        <ThemedButton
          variant="secondary"
          label={t('calls.message')}
          onPress={() => navigation.navigate('Thread', { threadId: call.threadId })}
          style={styles.button}
        />
        <ThemedButton
          variant="secondary"
          label={t('calls.cancel.action')}
          isDisabled={!isScheduled}
          onPress={() => setIsCancelling(true)}
          style={styles.button}
        />
      </ButtonRow>
      {isCancelling && isScheduled && (
        <CancelCallSheet call={call} onDismiss={() => setIsCancelling(false)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingBottom: 14 },
  button: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 8 },
});
