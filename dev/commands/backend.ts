import { once } from 'node:events';
import { startBackend } from '../launcher/backend';
import { runCommand } from '../launcher/command';
import { seedPlatform } from '../seed/seedPlatform';
import { getSimulatorUrl } from '../stackAddresses';

void runCommand(async (command) => {
  await seedPlatform(await startBackend(command));
  console.log(`The backend is ready. Simulator: ${getSimulatorUrl()}`);
  command.signal.throwIfAborted();
  await once(command.signal, 'abort');
});
