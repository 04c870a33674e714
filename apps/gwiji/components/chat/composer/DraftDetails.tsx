import { MAX_VOICE_SECONDS } from '@gwiji/domain';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GAP, RADIUS } from '../../../constants/theme';
import type { ComposerState } from '../../../hooks/chat/useComposer';
import { createThemedStyles } from '../../../hooks/common/useTheme';
import { IconAction } from '../../common/IconAction';
import { ListRow } from '../../common/ListRow';
import { ThemedIcon } from '../../common/ThemedIcon';
import { TintedBanner } from '../../common/TintedBanner';
import { QuoteBlock } from '../QuoteBlock';
import { AttachmentPreview } from './AttachmentPreview';

function RemovableCard({
  removeLabel,
  onRemove,
  children,
}: PropsWithChildren<{ removeLabel: string; onRemove(): unknown }>) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.content}>{children}</View>
      <IconAction icon="close" label={removeLabel} onPress={onRemove} />
    </View>
  );
}

/** What the draft holds besides its text. */
export function DraftDetails({
  composer,
  counterpartName,
}: {
  composer: ComposerState;
  counterpartName?: string;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { draft, updateDraft, discardAttachment } = composer;
  const { replyTo, attachment, isAnnouncement } = draft;

  return (
    <>
      {replyTo && (
        <RemovableCard
          removeLabel={t('chat.composer.removeQuote')}
          onRemove={() => updateDraft({ replyTo: null })}
        >
          <QuoteBlock quote={replyTo} counterpartName={counterpartName} />
        </RemovableCard>
      )}
      {isAnnouncement && (
        <RemovableCard
          removeLabel={t('chat.composer.removeAnnouncement')}
          onRemove={() => updateDraft({ isAnnouncement: false })}
        >
          <View style={styles.announcement}>
            <ListRow
              title={t('chat.types.announcement')}
              detail={t('chat.composer.announcementHint')}
              leading={<ThemedIcon name="bullhorn" color="accentText" />}
            />
          </View>
        </RemovableCard>
      )}
      {attachment && attachment.type !== 'voice' && (
        <RemovableCard removeLabel={t('chat.composer.removeAttachment')} onRemove={discardAttachment}>
          <AttachmentPreview attachment={attachment} />
        </RemovableCard>
      )}
      {attachment?.type === 'voice' && attachment.details.durationSec === MAX_VOICE_SECONDS && (
        <TintedBanner icon="timer-outline" color="info">
          {t('chat.voice.limitReached')}
        </TintedBanner>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  content: { flex: 1 },
  announcement: { paddingLeft: GAP },
}));
