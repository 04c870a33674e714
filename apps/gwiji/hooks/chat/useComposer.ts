import { LARGE_CLIP_BYTES, MAX_MESSAGE_LENGTH, type ChatPath } from '@gwiji/domain';
import { hasDraftContent, type ChatDraft } from '../../lib/chat/chatDrafts';
import { removeAttachment, sendDraft } from '../../lib/chat/draftActions';
import { playHapticFeedback } from '../../lib/haptics';
import { useSession } from '../app/useSession';
import { useAsyncAction } from '../common/useAsyncAction';
import { usePermissionPrompt } from '../common/usePermissionPrompt';
import { useChatDraft } from './useChatDraft';
import { useMediaPicker, type PickerName } from './useMediaPicker';
import { useTypingReport } from './useTypingReport';
import { useVoiceRecorder } from './useVoiceRecorder';

export type ComposerState = ReturnType<typeof useComposer>;

export function useComposer(chatPath: ChatPath) {
  const session = useSession();
  const draft = useChatDraft(chatPath);
  // Picking, recording and sending all change the draft, so they run one at a time.
  const { runAction, error, clearError } = useAsyncAction((operation: () => Promise<void>) => operation());
  const permissionPrompt = usePermissionPrompt();
  const { isPicking, isPickerDenied, pickMedia } = useMediaPicker(chatPath, permissionPrompt);
  const { recording, startRecording, finishRecording } = useVoiceRecorder(chatPath, runAction);
  const reportTyping = useTypingReport(chatPath);

  const { text, attachment } = draft;
  const isTooLong = text.trim().length > MAX_MESSAGE_LENGTH;

  function updateDraft(changes: Partial<ChatDraft>): void {
    session.chatDrafts.updateDraft(chatPath, changes);
    clearError();
  }

  return {
    draft,
    recording,
    permissionPrompt,
    isPicking,
    isPickerDenied,
    isTooLong,
    hasContent: hasDraftContent(draft) || recording !== null,
    isLargeClip: attachment?.type === 'clip' && attachment.details.sizeBytes > LARGE_CLIP_BYTES,
    error: isTooLong ? ('messageTooLong' as const) : error,
    updateDraft,
    appendText: (addition: string) =>
      updateDraft({ text: text.trim() ? `${text.trimEnd()} ${addition}` : addition }),
    pickMedia: (pickerName: PickerName) => runAction(() => pickMedia(pickerName)),

    changeText(nextText: string): void {
      updateDraft({ text: nextText });
      if (nextText) reportTyping();
    },

    startRecording: () =>
      runAction(async () => {
        if (!(await permissionPrompt.ensurePermission('microphone'))) return;
        playHapticFeedback('tap');
        await startRecording();
      }),

    stopRecording: () => runAction(finishRecording),

    discardAttachment: () =>
      runAction(async () => {
        // It does not matter whether a discarded recording was usable.
        if (recording) await Promise.allSettled([finishRecording()]);
        session.voicePlayer.stopPlayback();
        removeAttachment(session, chatPath);
      }),

    sendMessage: () =>
      runAction(async () => {
        if (recording) await finishRecording();
        if (attachment?.type === 'voice') session.voicePlayer.stopPlayback();
        await sendDraft(session, chatPath);
        playHapticFeedback('tap');
      }),
  };
}
