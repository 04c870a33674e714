import type { AppServices } from '@gwiji/app/services/appServices';
import { deviceFileTransfer } from '@gwiji/app/services/fileTransfer';
import { getDevicePersistence } from '@gwiji/app/services/firebaseConnection';
import { createSqliteDatabase } from '@gwiji/app/services/localDatabase';
import { netInfoMonitor } from '@gwiji/app/services/networkMonitor';
import { deviceTextFileSharing } from '@gwiji/app/services/textFileSharing';
import { NativeTimePicker } from '@gwiji/app/services/timePicker';
import Constants from 'expo-constants';
import { getPortsFromAppPort } from '../environment';
import { createEmulatorFirebase } from './emulatorFirebase';
import { createFakeCallMedia } from './fakeCallMedia';
import { createScriptedPushService } from './scriptedPushService';

/** The emulators run on the machine that serves the bundle. */
export function createPhoneServices(): AppServices {
  const { hostname, port } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  const ports = getPortsFromAppPort(Number(port));
  return {
    firebase: createEmulatorFirebase(hostname, ports, getDevicePersistence()),
    networkMonitor: netInfoMonitor,
    localDatabase: createSqliteDatabase(),
    fileTransfer: deviceFileTransfer,
    textFileSharing: deviceTextFileSharing,
    callMedia: createFakeCallMedia(),
    pushService: createScriptedPushService(hostname, ports.simulator),
    TimePicker: NativeTimePicker,
  };
}
