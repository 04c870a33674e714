import {
  captionSchema,
  messageBodySchema,
  parseOrThrow,
  type ChatPath,
  type MessageContent,
} from '@gwiji/domain';
import type { PickedMedia } from '../media/attachments';
import type { Session } from '../session';
import { EMPTY_DRAFT, type ChatDraft } from './chatDrafts';

function buildContent({ text, replyTo, attachment, isAnnouncement }: ChatDraft): MessageContent {
  const content: MessageContent = attachment
    ? { ...attachment.details, type: attachment.type, body: parseOrThrow(captionSchema, text) }
    : { type: isAnnouncement ? 'announcement' : 'text', body: parseOrThrow(messageBodySchema, text) };
  return replyTo ? { ...content, replyTo } : content;
}

/** Queues the draft and clears it. The draft stays whole when it is invalid or cannot be stored. */
export async function sendDraft({ chatDrafts, outbox }: Session, chatPath: ChatPath): Promise<void> {
  const draft = chatDrafts.getDraft(chatPath);
  await outbox.addMessage(chatPath, buildContent(draft), draft.attachment?.filePath ?? null);

  // Characters typed during the write belong to the next message.
  const { text } = chatDrafts.getDraft(chatPath);
  chatDrafts.updateDraft(chatPath, {
    ...EMPTY_DRAFT,
    text: text.startsWith(draft.text) ? text.slice(draft.text.length) : text,
  });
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
