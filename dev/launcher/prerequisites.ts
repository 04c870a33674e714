import { detect } from 'detect-port';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function assertEmulatorsInstalled(): void {
  if (!which.sync('firebase', { nothrow: true })) {
    throw new Error(
      'The Firebase CLI is not on PATH. Install it with `npm install --global firebase-tools@14`.',
    );
  }
  if (!which.sync('java', { nothrow: true })) {
    throw new Error('Java is not on PATH. The Firestore emulator needs Java 17 or later.');
  }
}

export function findChromium(): string {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const executablePath = commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

export async function assertPortsFree(ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if ((await detect(port)) !== port) {
      throw new Error(
        `Port ${port} (${name}) is in use. Free it, or shift all ports with GWIJI_PORT_OFFSET.`,
      );
    }
  }
}
