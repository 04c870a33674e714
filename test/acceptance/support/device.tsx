import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { deleteApp, getApps } from 'firebase/app';
import { signInWithCustomToken } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { AppState } from 'react-native';
import { createApp } from '../../../apps/gwiji/createApp';
import { getDevicePersistence } from '../../../apps/gwiji/services/firebaseConnection';
import { createEmulatorFirebase } from '../../../dev/app/emulatorFirebase';
import { createFakeCallMedia } from '../../../dev/app/fakeCallMedia';
import { FakePushService } from '../../../dev/app/fakePushService';
import { LOOPBACK_HOST } from '../../../dev/environment';
import { runAction } from '../../../dev/simulator/client';
import { getFunctionUrl, getStackPorts } from '../../../dev/stackAddresses';
import { FakeTimePicker } from '../../fakes/FakeTimePicker';
import { createFakeFileTransfer } from '../../fakes/fileTransfer';
import { createMemoryDatabase } from '../../fakes/localDatabase';
import { FakeNetwork } from '../../fakes/network';
import { createFakeTextFileSharing } from '../../fakes/textFileSharing';
import { startGrpcRelay } from '../../support/grpcRelay';

const networks = [];
let firestoreRelay;

beforeAll(async () => {
  firestoreRelay = await startGrpcRelay(getStackPorts().firestore);
});
afterAll(() => firestoreRelay.stopListening());

/** The emulator runs requests in order, so each answer follows one more generation of triggers. */
export async function waitForTriggers() {
  for (let index = 0; index < 3; index++) await (await fetch(getFunctionUrl('handlePaymentEvent'))).text();
}
const appStateListeners = new Set();

// The SDK logs each dropped connection, and these tests drop many.
setLogLevel('silent');

const deleteFirebaseApps = () => Promise.all(getApps().map(deleteApp));

function setAppState(state) {
  AppState.currentState = state;
  act(() => [...appStateListeners].forEach((listener) => listener(state)));
}

beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(async () => {
  await deleteFirebaseApps();
  for (const network of networks.splice(0)) network.closeProxies();
  await waitForTriggers();
  await firestoreRelay.endStreams();
  await AsyncStorage.clear();
});

/** Returns a phone whose storage outlives the app process. */
export async function createDevice() {
  const network = new FakeNetwork();
  networks.push(network);
  const ports = { ...getStackPorts(), firestore: firestoreRelay.port };
  for (const name of ['auth', 'firestore', 'functions']) ports[name] = await network.createProxy(ports[name]);

  const services = {
    networkMonitor: network,
    localDatabase: await createMemoryDatabase(),
    fileTransfer: createFakeFileTransfer(network),
    textFileSharing: createFakeTextFileSharing(),
    callMedia: createFakeCallMedia(),
    pushService: new FakePushService(),
    TimePicker: FakeTimePicker,
  };

  async function launchApp(customToken) {
    services.firebase = createEmulatorFirebase(LOOPBACK_HOST, ports, getDevicePersistence());
    if (customToken) await signInWithCustomToken(services.firebase.auth, customToken);
    const App = createApp({ ...services });
    render(<App />);
  }

  async function closeApp() {
    screen.unmount();
    await deleteFirebaseApps();
  }

  async function restartApp() {
    await closeApp();
    await launchApp();
  }

  // The result of `act` is not returned: awaiting it reopens its queue outside the act environment.
  function setOnline(isOnline) {
    act(() => network.setOnline(isOnline));
  }

  return {
    services,
    launchApp,
    closeApp,
    restartApp,
    setAppState,
    setOnline,
    stallStreams: firestoreRelay.stallStreams,
  };
}

export async function launchSignedOut() {
  const device = await createDevice();
  await device.launchApp();
  return device;
}

/** Launches the app signed in as a new expert, who is verified unless `expertOptions` says otherwise. */
export async function launchAsExpert(expertOptions = {}) {
  const expert = await runAction('createExpert', expertOptions);
  const device = await createDevice();
  await device.launchApp(await runAction('createExpertToken', expert));
  return { device, ...expert };
}
