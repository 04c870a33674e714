import type { Message } from '@gwiji/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSession } from '../app/useSession';

/**
 * Returns the long-press actions that report a message of the thread or group `sourceId`. `counterpartName`
 * names the sender of a thread message, which has no `senderName`.
 */
export function useMessageReportActions(
  source: 'threads' | 'groups',
  sourceId: string,
  counterpartName = '',
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { expertId } = useSession();

  return function getReportActions({ id, senderId, senderName = counterpartName, deletedAt }: Message) {
    if (senderId === expertId || deletedAt) return [];
    const student = { studentId: senderId, studentName: senderName };
    return [
      {
        icon: 'flag-outline',
        label: t('accounts.report.message'),
        isDestructive: true,
        onPress: () => navigation.navigate('Report', { student, source, sourceId, messageId: id }),
      } as const,
    ];
  };
}
