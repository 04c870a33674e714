import { getThreadPath, type Thread } from '@gwiji/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/common/useTheme';
import { StudentMenu } from '../accounts/StudentMenu';
import { TypingLabel } from '../chat/TypingLabel';
import { ChoiceChip } from '../common/ChoiceChip';
import { ThemedText } from '../common/ThemedText';
import { BackBar } from '../common/TitleBar';
import { UserAvatar } from '../common/UserAvatar';
import { WideWindowOnly } from '../common/WideWindowOnly';
import { CloseThreadSheet } from './CloseThreadSheet';
import { DeclineSheet } from './DeclineSheet';

export function ThreadHeader({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [openSheet, setOpenSheet] = useState<'decline' | 'close' | null>(null);

  return (
    <View style={styles.header}>
      <BackBar>
        <WideWindowOnly>
          <UserAvatar name={thread.studentName} photoUrl={thread.studentPhotoUrl} size={38} />
        </WideWindowOnly>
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
        <StudentMenu student={thread} source="threads" sourceId={thread.id} />
      </BackBar>
      {openSheet === 'decline' && <DeclineSheet thread={thread} onDismiss={() => setOpenSheet(null)} />}
      {openSheet === 'close' && <CloseThreadSheet thread={thread} onDismiss={() => setOpenSheet(null)} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { borderBottomWidth: 1, borderColor: colors.outline },
  text: { flex: 1, marginHorizontal: 10 },
}));
