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
import { createScriptedPushService } from './scriptedPushService';

export function createBrowserServices(): AppServices {
  const ports = getPortsFromAppPort(Number(location.port));
  return {
    firebase: createEmulatorFirebase(location.hostname, ports, browserLocalPersistence),
    networkMonitor: browserNetworkMonitor,
    localDatabase: createSqliteDatabase(),
    fileTransfer: browserFileTransfer,
    textFileSharing: browserTextFileSharing,
    callMedia: createFakeCallMedia(),
    pushService: createScriptedPushService(location.hostname, ports.simulator),
    TimePicker: BrowserTimePicker,
  };
}
