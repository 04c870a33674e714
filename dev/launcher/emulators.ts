import { createWriteStream } from 'node:fs';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { context as createBuildContext } from 'esbuild';
import { execa } from 'execa';
import devConfig from '../../firebase.dev.json';
import { PROJECT_ID, type Ports } from '../environment';
import { NO_METADATA_SERVER_ENVIRONMENT } from '../functions/adminClients';
import { getListenHost } from '../stackAddresses';
import type { Command } from './command';
import { resolveProjectPath } from './paths';

const READY_MESSAGE = 'All emulators ready';

export function getEmulatorLogPath(ports: Ports): string {
  return join('.logs', `emulators-${ports.app}.log`);
}

/** Rebuilds on each source change; the emulator reloads the bundle. */
async function watchFunctions(command: Command): Promise<void> {
  const buildContext = await createBuildContext({
    entryPoints: [resolveProjectPath('dev/functions/index.ts')],
    outfile: resolveProjectPath('dev/functions/lib/index.js'),
    bundle: true,
    platform: 'node',
    format: 'cjs',
    sourcemap: true,
    external: ['firebase-admin', 'firebase-functions', 'nodemailer'],
  });
  command.addCleanup(() => buildContext.dispose());
  await buildContext.rebuild();
  await buildContext.watch();
}

/** The CLI takes ports only from a config file, which must be in the project root. */
async function writeEmulatorConfig(command: Command, ports: Ports): Promise<string> {
  const host = getListenHost();
  const emulators = {
    ...devConfig.emulators,
    auth: { host, port: ports.auth },
    firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
    functions: { host, port: ports.functions },
    hub: { host, port: ports.hub },
    logging: { host, port: ports.logging },
    eventarc: { host, port: ports.eventarc },
    tasks: { host, port: ports.tasks },
  };
  const configPath = resolveProjectPath(`firebase.dev.${ports.app}.json`);
  await writeFile(configPath, JSON.stringify({ ...devConfig, emulators }));
  command.addCleanup(() => rm(configPath, { force: true }));
  return configPath;
}

export async function startEmulators(command: Command, ports: Ports): Promise<void> {
  await watchFunctions(command);
  const configPath = await writeEmulatorConfig(command, ports);
  await mkdir(resolveProjectPath('.logs'), { recursive: true });

  // The CLI locates its hub through a temporary file per project id, which two stacks must not share.
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'gwiji-'));
  command.addCleanup(() => rm(temporaryDirectory, { recursive: true, force: true }));

  // `--inspect-functions` runs all functions in one worker; by default each takes its own 140 MB.
  const emulators = execa({
    cwd: resolveProjectPath(),
    env: {
      ...NO_METADATA_SERVER_ENVIRONMENT,
      npm_config_offline: 'true',
      TMPDIR: temporaryDirectory,
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    },
    // A second SIGINT makes the CLI exit without stopping Java, so it must not receive the terminal's.
    detached: true,
    all: true,
    buffer: false,
    reject: false,
  })`firebase emulators:start --only auth,firestore,functions --project ${PROJECT_ID} --config ${configPath} --inspect-functions ${ports.functionsInspector}`;
  command.addCleanup(() => {
    emulators.kill('SIGINT');
    return emulators;
  });
  emulators.all.pipe(createWriteStream(resolveProjectPath(getEmulatorLogPath(ports))));

  await new Promise<void>((resolve, reject) => {
    emulators.all.on('data', (chunk) => String(chunk).includes(READY_MESSAGE) && resolve());
    emulators.on('exit', () =>
      reject(new Error(`The emulators did not start. See ${getEmulatorLogPath(ports)}.`)),
    );
    command.signal.addEventListener('abort', () => reject(command.signal.reason));
  });
}
