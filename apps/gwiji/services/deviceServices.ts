import type { AppServices } from './appServices';
import { deviceFileTransfer } from './fileTransfer';
import { createFirebaseConnection, getDevicePersistence } from './firebaseConnection';
import { getFirebaseSettings } from './firebaseSettings';
import { createSqliteDatabase } from './localDatabase';
import { netInfoMonitor } from './networkMonitor';
import { NativeTimePicker } from './timePicker';

export function createDeviceServices(): AppServices {
  return {
    firebase: createFirebaseConnection(getFirebaseSettings(), getDevicePersistence()),
    networkMonitor: netInfoMonitor,
    localDatabase: createSqliteDatabase(),
    fileTransfer: deviceFileTransfer,
    TimePicker: NativeTimePicker,
  };
}
