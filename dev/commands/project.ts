import { execa } from 'execa';
import { startBackend } from '../launcher/backend';
import { runCommand } from '../launcher/command';
import { findChromium } from '../launcher/prerequisites';
import { seedPlatform } from '../seed/seedPlatform';

// Runs the Vitest project named by the first argument against a backend of its own.
// The offset differs from the defaults of `npm run dev` and `npm test`, so all three can run at once.
process.env.GWIJI_PORT_OFFSET ??= '40';

void runCommand(async (command) => {
  findChromium();
  await seedPlatform(await startBackend(command));

  const [projectName = '', ...fileFilters] = process.argv.slice(2);
  await execa({
    preferLocal: true,
    stdio: 'inherit',
    cancelSignal: command.signal,
  })`vitest run --project ${projectName} ${fileFilters}`;
});
