import type { ChatPath, MessageContent, QuotedMessage } from '@gwiji/domain';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { JsonTable } from '../cache/jsonTable';
import { logFailure } from '../errors';
import type { Attachment } from '../media/attachments';

export interface ChatDraft {
  text: string;
  replyTo: QuotedMessage | null;
  attachment: Attachment | null;
  isAnnouncement: boolean;
}

export const EMPTY_DRAFT: ChatDraft = { text: '', replyTo: null, attachment: null, isAnnouncement: false };

export function hasDraftContent({ text, attachment }: ChatDraft): boolean {
  return text.trim() !== '' || attachment !== null;
}

/** The body is not validated. */
export function getDraftContent({ text, replyTo, attachment, isAnnouncement }: ChatDraft): MessageContent {
  const type = attachment?.type ?? (isAnnouncement ? 'announcement' : 'text');
  return { ...attachment?.details, type, body: text, ...(replyTo && { replyTo }) };
}

/** The unsent composer content of every chat. */
export class ChatDrafts {
  readonly store = createStore<Partial<Record<ChatPath, ChatDraft>>>(() => ({}));

  constructor(private readonly table: JsonTable) {}

  async loadDrafts(): Promise<void> {
    const storedEntries = await this.table.listValues<[ChatPath, ChatDraft]>();
    this.store.setState((drafts) => ({ ...Object.fromEntries(storedEntries), ...drafts }));
  }

  getDraft(chatPath: ChatPath): ChatDraft {
    return this.store.getState()[chatPath] ?? EMPTY_DRAFT;
  }

  /** The change takes effect at once, and stays in memory when the disk is full. */
  updateDraft(chatPath: ChatPath, changes: Partial<ChatDraft>): void {
    const draft = { ...this.getDraft(chatPath), ...changes };
    this.store.setState({ [chatPath]: draft });
    const write = shallow(draft, EMPTY_DRAFT)
      ? this.table.deleteValue(chatPath)
      : this.table.setValue(chatPath, [chatPath, draft]);
    write.catch(logFailure(`Saving the draft of ${chatPath}`));
  }
}
