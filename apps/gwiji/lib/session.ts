import { AppState } from 'react-native';
import type { FirebaseConnection } from '../services/firebaseConnection';
import { signOutUser } from './api/auth';
import { callFunction } from './api/callables';
import { restartFirestoreStreams } from './api/connection';
import { storeMessage } from './api/messages';
import { JsonTable, type TableName } from './cache/jsonTable';
import { QueryCache } from './cache/queryCache';
import { ChatDrafts } from './chat/chatDrafts';
import { cacheSentMessage } from './chat/messageCache';
import { measureClockOffsetMs } from './clockOffset';
import { logFailure } from './errors';
import { AttachmentFiles } from './media/attachments';
import { createDownloadUrlLoader } from './media/downloadUrls';
import { MAX_MEDIA_CACHE_BYTES, MediaCache } from './media/mediaCache';
import { VoicePlayer } from './media/voicePlayer';
import { VoiceRecorder } from './media/voiceRecorder';
import { uploadEntryMedia } from './outbox/entryUploads';
import { Outbox } from './outbox/outbox';
import type { Runtime } from './runtime';

/** The local state and background work of one signed-in expert. */
export class Session {
  readonly firebase: FirebaseConnection;
  readonly queryCache: QueryCache;
  readonly drafts: JsonTable;
  readonly chatDrafts: ChatDrafts;
  readonly attachmentFiles: AttachmentFiles;
  readonly mediaCache: MediaCache;
  readonly outbox: Outbox;
  readonly voiceRecorder: VoiceRecorder;
  readonly voicePlayer = new VoicePlayer();
  private readonly tables: JsonTable[] = [];

  constructor(
    private readonly runtime: Runtime,
    readonly expertId: string,
  ) {
    const { services, connectivity } = runtime;
    const { firebase, fileTransfer } = services;
    const downloadUrls = createDownloadUrlLoader(firebase);

    this.firebase = firebase;
    this.queryCache = new QueryCache(this.openTable('cached_queries'));
    this.drafts = this.openTable('drafts');
    this.chatDrafts = new ChatDrafts(this.openTable('chat_drafts'));
    this.voiceRecorder = new VoiceRecorder(fileTransfer);
    this.attachmentFiles = new AttachmentFiles(fileTransfer, `document/attachments/${expertId}`);
    this.mediaCache = new MediaCache({
      fileTransfer,
      table: this.openTable('cached_media'),
      directory: `cache/media/${expertId}`,
      maxBytes: MAX_MEDIA_CACHE_BYTES,
      getDownloadUrl: (objectPath) => downloadUrls.load(objectPath),
    });
    this.outbox = new Outbox({
      table: this.openTable('outbox'),
      isOnline: () => connectivity.getState().isOnline,
      uploadMedia: (entry, options) => uploadEntryMedia(services, entry, options),
      storeMessage: (entry) => storeMessage(firebase, expertId, entry),
      onSent: (entry) => cacheSentMessage(this, entry),
      restartConnection: () => restartFirestoreStreams(firebase.firestore),
    });
  }

  /** Starts the background work and returns a function that stops it. */
  startSync(): () => void {
    this.outbox.startSending().catch(logFailure('Loading the outbox'));
    this.chatDrafts.loadDrafts().catch(logFailure('Loading the chat drafts'));
    void this.syncClockOffset();
    const unsubscribeConnectivity = this.runtime.connectivity.subscribe(() => this.resumeSync());
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') this.resumeSync();
    });

    return () => {
      this.outbox.stopSending();
      unsubscribeConnectivity();
      appStateSubscription.remove();
    };
  }

  /** Removes everything that the device holds for this expert, queued messages included. */
  async clearLocalData(): Promise<void> {
    this.outbox.stopSending();
    this.outbox.cancelAllUploads();
    await Promise.all(this.tables.map((table) => table.clearAndClose()));
    await Promise.all([this.attachmentFiles.clearFiles(), this.mediaCache.clearFiles()]);
  }

  async signOut(): Promise<void> {
    await this.clearLocalData();
    await signOutUser(this.firebase);
  }

  private openTable(tableName: TableName): JsonTable {
    const table = new JsonTable(this.runtime.services.localDatabase, tableName, this.expertId);
    this.tables.push(table);
    return table;
  }

  private resumeSync(): void {
    if (!this.runtime.connectivity.getState().isOnline) return;
    restartFirestoreStreams(this.firebase.firestore);
    this.outbox.resumeSending();
    void this.syncClockOffset();
  }

  /** After a failure the stored offset stays until the next reconnect or return to the app. */
  private async syncClockOffset(): Promise<void> {
    const fetchServerTimeMs = async () =>
      (await callFunction(this.firebase, 'getServerTime', {})).serverTimeMs;
    const clockOffsetMs = await measureClockOffsetMs(fetchServerTimeMs).catch(() => null);
    if (clockOffsetMs !== null) this.runtime.preferences.setState({ clockOffsetMs });
  }
}
