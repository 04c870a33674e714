/** The `demo-` prefix keeps the Firebase SDKs and the CLI away from every real project. */
export const PROJECT_ID = 'demo-gwiji';
export const FUNCTIONS_REGION = 'europe-west1';
export const LOOPBACK_HOST = '127.0.0.1';
export const FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: 'emulator', appId: 'emulator' };

const BASE_PORT = 8_100;

/** One stack uses consecutive ports, so two offsets must differ by at least 20. */
export function getPorts(portOffset: number) {
  const firstPort = BASE_PORT + portOffset;
  return {
    app: firstPort,
    simulator: firstPort + 1,
    auth: firstPort + 2,
    firestore: firstPort + 3,
    functions: firstPort + 4,
    smtp: firstPort + 5,
    firestoreWebsocket: firstPort + 6,
    functionsInspector: firstPort + 7,
    hub: firstPort + 8,
    logging: firstPort + 9,
    eventarc: firstPort + 10,
    tasks: firstPort + 11,
  };
}
export type Ports = ReturnType<typeof getPorts>;

export function getPortsFromAppPort(appPort: number): Ports {
  return getPorts(appPort - BASE_PORT);
}
