import type { CallMedia } from './callMedia';
import type { FileTransfer } from './fileTransfer';
import type { FirebaseConnection } from './firebaseConnection';
import type { LocalDatabase } from './localDatabase';
import type { NetworkMonitor } from './networkMonitor';
import type { PushService } from './pushService';
import type { TextFileSharing } from './textFileSharing';
import type { TimePicker } from './timePicker';

/** What differs between a release build, the dev entry and the tests. */
export interface AppServices {
  firebase: FirebaseConnection;
  networkMonitor: NetworkMonitor;
  localDatabase: LocalDatabase;
  fileTransfer: FileTransfer;
  textFileSharing: TextFileSharing;
  callMedia: CallMedia;
  pushService: PushService;
  TimePicker: TimePicker;
}
