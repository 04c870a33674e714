import { getThreadPath, type Thread } from '@gwiji/domain';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GAP } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/common/useTheme';
import { TypingLabel } from '../chat/TypingLabel';
import { ChoiceChip } from '../common/ChoiceChip';
import { ThemedText } from '../common/ThemedText';
import { BackBar } from '../common/TitleBar';
import { UserAvatar } from '../common/UserAvatar';
import { CloseThreadSheet } from './CloseThreadSheet';
import { DeclineSheet } from './DeclineSheet';

/** `children` is an icon action at the end of the bar. */
export function ThreadHeader({ thread, children }: PropsWithChildren<{ thread: Thread }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [openSheet, setOpenSheet] = useState<'decline' | 'close' | null>(null);

  return (
    <View style={[styles.header, !children && styles.paddedHeader]}>
      <BackBar>
        <UserAvatar name={thread.studentName} photoUrl={thread.studentPhotoUrl} size={38} />
        <View style={styles.text}>
          <ThemedText role="heading" variant="subtitle" numberOfLines={1}>
            {thread.studentName}
          </ThemedText>
          <TypingLabel chatPath={getThreadPath(thread.id)} fallback={t(`threads.states.${thread.state}`)} />
        </View>
        {thread.state === 'awaitingReply' && (
          <ChoiceChip label={t('threads.decline.action')} onPress={() => setOpenSheet('decline')} />
        )}
        {thread.state === 'active' && (
          <ChoiceChip icon="check" label={t('threads.close.action')} onPress={() => setOpenSheet('close')} />
        )}
        {children}
      </BackBar>
      {openSheet === 'decline' && <DeclineSheet thread={thread} onDismiss={() => setOpenSheet(null)} />}
      {openSheet === 'close' && <CloseThreadSheet thread={thread} onDismiss={() => setOpenSheet(null)} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { borderBottomWidth: 1, borderColor: colors.outline },
  paddedHeader: { paddingRight: GAP },
  text: { flex: 1, marginHorizontal: 10 },
}));
