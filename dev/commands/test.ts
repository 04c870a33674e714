import { execa } from 'execa';
import { startBackend } from '../launcher/backend';
import { runCommand } from '../launcher/command';
import { findChromium } from '../launcher/prerequisites';
import { seedPlatform } from '../seed/seedPlatform';

// Differs from the default of `npm run dev`, so both can run at once.
process.env.GWIJI_PORT_OFFSET ??= '20';

void runCommand(async (command) => {
  findChromium();
  await seedPlatform(await startBackend(command));

  const runTool = execa({ preferLocal: true, stdio: 'inherit', cancelSignal: command.signal });
  await runTool`vitest run --project unit --project server`;
  await runTool`jest --selectProjects android ios`;
  await runTool`jest --selectProjects ios-acceptance --testNamePattern ${'acceptance \\d'}`;
  await runTool`vitest run --project browser`;
  await runTool`vitest run --project indexes`;
});
