import type { ChatPath } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { useTypists } from '../../hooks/chat/useTypists';
import { getFirstName } from '../../lib/chat/names';
import { ThemedText } from '../common/ThemedText';

/** The subtitle of a chat's header: who is typing, or else `fallback`. */
export function TypingLabel({ chatPath, fallback }: { chatPath: ChatPath; fallback: string }) {
  const { t } = useTranslation();
  const [typist, ...otherTypists] = useTypists(chatPath);

  function getLabel(): string {
    if (!typist) return fallback;
    if (otherTypists.length > 0) return t('chat.typing.several');
    return typist.senderName
      ? t('chat.typing.named', { name: getFirstName(typist.senderName) })
      : t('chat.typing.unnamed');
  }

  return (
    <ThemedText variant="caption" color={typist ? 'success' : 'textSecondary'} numberOfLines={1}>
      {getLabel()}
    </ThemedText>
  );
}
