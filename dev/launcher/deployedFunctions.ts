import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import { PROJECT_ID } from '../environment';
import { NO_METADATA_SERVER_ENVIRONMENT } from '../functions/adminClients';
import type { Command } from './command';
import { resolveProjectPath } from './paths';

/** Installs the built functions outside the checkout, as a deploy does, and returns the exported names. */
export async function listDeployedFunctions(command: Command): Promise<string[]> {
  const installDirectory = await mkdtemp(join(tmpdir(), 'gwiji-functions-'));
  command.addCleanup(() => rm(installDirectory, { recursive: true, force: true }));
  for (const name of ['package.json', 'lib']) {
    await cp(resolveProjectPath('functions', name), join(installDirectory, name), { recursive: true });
  }

  const runTool = execa({
    cwd: installDirectory,
    env: { ...NO_METADATA_SERVER_ENVIRONMENT, GCLOUD_PROJECT: PROJECT_ID },
    cancelSignal: command.signal,
  });
  await runTool`npm install --omit=dev --no-engine-strict --no-audit --no-fund`;
  const { stdout } = await runTool`node --print ${"Object.keys(require('./')).join()"}`;
  return stdout.split(',');
}
