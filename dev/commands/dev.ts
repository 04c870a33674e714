import { execa } from 'execa';
import { startBackend } from '../launcher/backend';
import { runCommand } from '../launcher/command';
import { getEmulatorLogPath } from '../launcher/emulators';
import { resolveProjectPath } from '../launcher/paths';
import { seedDatabase } from '../seed/seedDatabase';
import { TEST_LOGINS } from '../seed/testLogins';
import { getAppUrl, getPublicHost, getSimulatorUrl, getStackPorts } from '../stackAddresses';

function printSummary(): void {
  const ports = getStackPorts();
  console.log(`
  Phone            exp://${getPublicHost()}:${ports.app}
  Browser preview  ${getAppUrl()}
  Simulator        ${getSimulatorUrl()}  (sign-in codes, student, reviewer, payments)
  Emulator log     ${getEmulatorLogPath(ports)}

  Test logins (any other number or e-mail signs up a new expert):`);
  for (const { contact, description } of Object.values(TEST_LOGINS))
    console.log(`  ${contact.padEnd(17)}${description}`);
  console.log();
}

void runCommand(async (command) => {
  const context = await startBackend(command);
  console.log('Seeding sample data…');
  await seedDatabase(context);
  printSummary();

  const hostOption = process.env.GWIJI_LAN_HOST ? '--lan' : '--localhost';
  await execa({
    cwd: resolveProjectPath('dev/app'),
    env: { REACT_NATIVE_PACKAGER_HOSTNAME: getPublicHost() },
    preferLocal: true,
    stdio: 'inherit',
    cancelSignal: command.signal,
  })`expo start ${hostOption} --port ${getStackPorts().app}`;
});
