import { captionSchema, messageBodySchema, parseOrThrow, type ChatPath } from '@gwiji/domain';
import type { PickedMedia } from '../media/attachments';
import type { Session } from '../session';
import { EMPTY_DRAFT, getDraftContent } from './chatDrafts';

/** Queues the draft and clears it. The draft stays whole when it is invalid or cannot be stored. */
export async function sendDraft({ chatDrafts, outbox }: Session, chatPath: ChatPath): Promise<void> {
  const draft = chatDrafts.getDraft(chatPath);
  const body = parseOrThrow(draft.attachment ? captionSchema : messageBodySchema, draft.text);
  await outbox.addMessage(chatPath, { ...getDraftContent(draft), body }, draft.attachment?.filePath ?? null);

  // Characters typed during the write belong to the next message.
  const { text } = chatDrafts.getDraft(chatPath);
  chatDrafts.updateDraft(chatPath, {
    ...EMPTY_DRAFT,
    text: text.startsWith(draft.text) ? text.slice(draft.text.length) : text,
  });
}

/** An ended chat has no composer, so its draft becomes a refused message, which can be read and copied. */
export async function keepDraftAsRefused({ chatDrafts, outbox }: Session, chatPath: ChatPath): Promise<void> {
  const draft = chatDrafts.getDraft(chatPath);
  await outbox.addMessage(
    chatPath,
    getDraftContent(draft),
    draft.attachment?.filePath ?? null,
    'messageRefused',
  );
  chatDrafts.updateDraft(chatPath, EMPTY_DRAFT);
}

export function removeAttachment({ chatDrafts, attachmentFiles }: Session, chatPath: ChatPath): void {
  const { attachment } = chatDrafts.getDraft(chatPath);
  if (!attachment) return;
  chatDrafts.updateDraft(chatPath, { attachment: null });
  void attachmentFiles.deleteFile(attachment.filePath);
}

/** Makes `media` the draft's attachment. The draft is unchanged when `media` is refused. */
export async function attachMedia(session: Session, chatPath: ChatPath, media: PickedMedia): Promise<void> {
  const attachment = await session.attachmentFiles.importMedia(media);
  removeAttachment(session, chatPath);
  session.chatDrafts.updateDraft(chatPath, { attachment, isAnnouncement: false });
}
