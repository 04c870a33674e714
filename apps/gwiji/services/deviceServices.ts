import type { AppServices } from './appServices';
import { deviceFileTransfer } from './fileTransfer';
import { createFirebaseConnection, getDevicePersistence } from './firebaseConnection';
import { getFirebaseSettings } from './firebaseSettings';
import { createSqliteDatabase } from './localDatabase';
import { netInfoMonitor } from './networkMonitor';
import { createExpoPushService } from './push/expoPushService';
import { deviceTextFileSharing } from './textFileSharing';
import { NativeTimePicker } from './timePicker';
import { createWebRtcCallMedia } from './webRtcCallMedia';

export function createDeviceServices(): AppServices {
  return {
    firebase: createFirebaseConnection(getFirebaseSettings(), getDevicePersistence()),
    networkMonitor: netInfoMonitor,
    localDatabase: createSqliteDatabase(),
    fileTransfer: deviceFileTransfer,
    textFileSharing: deviceTextFileSharing,
    callMedia: createWebRtcCallMedia(),
    pushService: createExpoPushService(netInfoMonitor),
    TimePicker: NativeTimePicker,
  };
}
