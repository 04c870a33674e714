import { execa } from 'execa';
import { startBackend } from '../launcher/backend';
import { runCommand } from '../launcher/command';
import { findChromium } from '../launcher/prerequisites';
import { seedPlatform } from '../seed/seedPlatform';

// The server tests leave gigabytes in their emulator, so `npm test` runs them first, on another backend.
// The offset differs from the default of `npm run dev`, so both can run at once.
process.env.GWIJI_PORT_OFFSET ??= '20';

void runCommand(async (command) => {
  findChromium();
  await seedPlatform(await startBackend(command));

  const runTool = execa({ preferLocal: true, stdio: 'inherit', cancelSignal: command.signal });
  await runTool`vitest run --project unit`;
  await runTool`jest --selectProjects android ios`;
  await runTool`jest --selectProjects ios-acceptance --testNamePattern ${'acceptance \\d'}`;
  await runTool`vitest run --project browser`;
  await runTool`vitest run --project indexes`;
});
