import { useTranslation } from 'react-i18next';
import type { ComposerState } from '../../../hooks/chat/useComposer';
import { formatFileSize } from '../../../lib/media/formatting';
import { ConfirmationSheet } from '../../common/ConfirmationSheet';
import { AttachSheet, type AttachOption } from './AttachSheet';
import { SavedRepliesSheet } from './SavedRepliesSheet';

export type ComposerSheetName = 'attach' | 'savedReplies' | 'largeClip';

interface ComposerSheetProps {
  name: ComposerSheetName;
  composer: ComposerState;
  offersGroupTypes: boolean;
  /** Opens another sheet, or closes this one with null. */
  onChange(name: ComposerSheetName | null): void;
}

export function ComposerSheet({ name, composer, offersGroupTypes, onChange }: ComposerSheetProps) {
  const { t } = useTranslation();
  const { attachment } = composer.draft;
  const closeSheet = () => onChange(null);

  function selectOption(option: AttachOption): void {
    if (option === 'savedReply') return onChange('savedReplies');
    closeSheet();
    if (option === 'announcement') composer.updateDraft({ isAnnouncement: true });
    else void composer.pickMedia(option);
  }

  switch (name) {
    case 'attach': {
      const options: AttachOption[] = ['cameraPhoto', 'libraryPhoto', 'cameraClip', 'libraryClip'];
      if (offersGroupTypes) options.push('file');
      // An announcement is text only.
      if (offersGroupTypes && !attachment) options.push('announcement');
      options.push('savedReply');
      return (
        <AttachSheet
          options={options}
          isPickerDenied={composer.isPickerDenied}
          onSelect={selectOption}
          onDismiss={closeSheet}
        />
      );
    }
    case 'savedReplies':
      return <SavedRepliesSheet onSelect={composer.appendText} onDismiss={closeSheet} />;
    case 'largeClip': {
      const size = formatFileSize(attachment?.details.sizeBytes ?? 0);
      return (
        <ConfirmationSheet
          title={t('chat.composer.largeClip.title')}
          body={t('chat.composer.largeClip.body', { size })}
          confirmLabel={t('chat.composer.largeClip.confirm', { size })}
          onConfirm={() => {
            closeSheet();
            void composer.sendMessage();
          }}
          onDismiss={closeSheet}
        />
      );
    }
  }
}
