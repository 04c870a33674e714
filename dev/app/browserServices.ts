import type { AppServices } from '@gwiji/app/services/appServices';
import { createSqliteDatabase } from '@gwiji/app/services/localDatabase';
import { browserLocalPersistence } from 'firebase/auth';
import { getPortsFromAppPort } from '../environment';
import { browserFileTransfer } from './browserFileTransfer';
import { browserNetworkMonitor } from './browserNetworkMonitor';
import { BrowserTimePicker } from './BrowserTimePicker';
import { browserTextFileSharing } from './browserTextFileSharing';
import { createEmulatorFirebase } from './emulatorFirebase';
import { createFakeCallMedia } from './fakeCallMedia';

export function createBrowserServices(): AppServices {
  return {
    firebase: createEmulatorFirebase(
      location.hostname,
      getPortsFromAppPort(Number(location.port)),
      browserLocalPersistence,
    ),
    networkMonitor: browserNetworkMonitor,
    localDatabase: createSqliteDatabase(),
    fileTransfer: browserFileTransfer,
    textFileSharing: browserTextFileSharing,
    callMedia: createFakeCallMedia(),
    TimePicker: BrowserTimePicker,
  };
}
