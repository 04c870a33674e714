import type { ChatPath } from '@gwiji/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP, GUTTER } from '../../constants/theme';
import { useComposer } from '../../hooks/chat/useComposer';
import { ErrorMessage } from '../common/ErrorMessage';
import { PermissionSheet } from '../common/PermissionSheet';
import { ComposerSheet, type ComposerSheetName } from './composer/ComposerSheet';
import { DraftDetails } from './composer/DraftDetails';
import { TextBar } from './composer/TextBar';
import { RecordingBar, VoiceDraftBar } from './composer/VoiceBars';
import { RoundButton } from './RoundButton';

interface ComposerProps {
  chatPath: ChatPath;
  placeholder: string;
  /** The author of a quoted message that has no `senderName`. */
  counterpartName?: string;
  /** Offers files and announcements. */
  offersGroupTypes?: boolean;
}

export function Composer({
  chatPath,
  placeholder,
  counterpartName,
  offersGroupTypes = false,
}: ComposerProps) {
  const { t } = useTranslation();
  const composer = useComposer(chatPath);
  const [sheetName, setSheetName] = useState<ComposerSheetName | null>(null);
  const { draft, recording, permissionPrompt } = composer;
  const isMicrophoneDenied = permissionPrompt.isDenied('microphone');

  function renderBar() {
    if (recording)
      return (
        <RecordingBar
          recording={recording}
          onStop={composer.stopRecording}
          onDiscard={composer.discardAttachment}
        />
      );
    if (draft.attachment?.type === 'voice')
      return <VoiceDraftBar attachment={draft.attachment} onDiscard={composer.discardAttachment} />;
    return <TextBar composer={composer} placeholder={placeholder} onOpenSheet={setSheetName} />;
  }

  return (
    <View style={styles.container}>
      <ErrorMessage error={composer.error} />
      <DraftDetails composer={composer} counterpartName={counterpartName} />
      <View style={styles.row}>
        {renderBar()}
        {composer.hasContent || draft.isAnnouncement ? (
          <RoundButton
            icon="send"
            label={t('chat.send')}
            isDisabled={composer.isTooLong || !composer.hasContent}
            isLoading={composer.isPicking}
            onPress={composer.isLargeClip ? () => setSheetName('largeClip') : composer.sendMessage}
          />
        ) : (
          <RoundButton
            icon={isMicrophoneDenied ? 'microphone-off' : 'microphone'}
            label={t('chat.voice.record')}
            isMuted={isMicrophoneDenied}
            isLoading={composer.isPicking}
            onPress={composer.startRecording}
          />
        )}
      </View>
      {sheetName && (
        <ComposerSheet
          name={sheetName}
          composer={composer}
          offersGroupTypes={offersGroupTypes}
          onChange={setSheetName}
        />
      )}
      <PermissionSheet prompt={permissionPrompt} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6, paddingHorizontal: GUTTER, paddingBottom: GAP },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
});
