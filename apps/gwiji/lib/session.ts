import { AppState } from 'react-native';
import type { FirebaseConnection } from '../services/firebaseConnection';
import { signOutUser } from './api/auth';
import { restartFirestoreStreams } from './api/connection';
import { storeMessage } from './api/messages';
import { JsonTable } from './cache/jsonTable';
import { QueryCache } from './cache/queryCache';
import { logFailure } from './errors';
import { createDownloadUrlLoader, type DownloadUrlLoader } from './media/downloadUrls';
import { Outbox } from './outbox/outbox';
import type { ConnectivityStore, Runtime } from './runtime';

/** The local state and background work of one signed-in expert. */
export class Session {
  readonly expertId: string;
  readonly firebase: FirebaseConnection;
  readonly queryCache: QueryCache;
  readonly drafts: JsonTable;
  readonly outbox: Outbox;
  readonly downloadUrls: DownloadUrlLoader;
  private readonly connectivity: ConnectivityStore;
  private readonly tables: JsonTable[];

  constructor({ services: { firebase, localDatabase }, connectivity }: Runtime, expertId: string) {
    const queryTable = new JsonTable(localDatabase, 'cached_queries', expertId);
    const outboxTable = new JsonTable(localDatabase, 'outbox', expertId);
    this.expertId = expertId;
    this.firebase = firebase;
    this.connectivity = connectivity;
    this.drafts = new JsonTable(localDatabase, 'drafts', expertId);
    this.tables = [queryTable, outboxTable, this.drafts];
    this.queryCache = new QueryCache(queryTable);
    this.downloadUrls = createDownloadUrlLoader(firebase);
    this.outbox = new Outbox({
      table: outboxTable,
      isOnline: () => connectivity.getState().isOnline,
      sendEntry: (entry) => storeMessage(firebase, expertId, entry),
    });
  }

  /** Starts the background work and returns a function that stops it. */
  startSync(): () => void {
    this.outbox.startSending().catch(logFailure('Loading the outbox'));
    const unsubscribeConnectivity = this.connectivity.subscribe(() => this.resumeSync());
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') this.resumeSync();
    });

    return () => {
      this.outbox.stopSending();
      unsubscribeConnectivity();
      appStateSubscription.remove();
    };
  }

  /** Removes everything that the device holds for this expert, queued messages included, and signs out. */
  async signOut(): Promise<void> {
    this.outbox.stopSending();
    await Promise.all(this.tables.map((table) => table.clearAndClose()));
    await signOutUser(this.firebase);
  }

  private resumeSync(): void {
    if (!this.connectivity.getState().isOnline) return;
    restartFirestoreStreams(this.firebase).catch(logFailure('Restarting Firestore streams'));
    this.outbox.resumeSending();
  }
}
