export interface Command {
  /** Aborts on Ctrl-C or termination. Pass it to each child process as `cancelSignal`. */
  signal: AbortSignal;
  /** Cleanups run in reverse order when the command ends for any reason. */
  addCleanup(cleanup: () => unknown): void;
}

/** Runs a script, prints a failure as one line and stops everything that the script started. */
export async function runCommand(runScript: (command: Command) => Promise<unknown>): Promise<never> {
  const controller = new AbortController();
  const cleanups: (() => unknown)[] = [];
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signalName, () => controller.abort());

  try {
    await runScript({ signal: controller.signal, addCleanup: (cleanup) => cleanups.unshift(cleanup) });
  } catch (error) {
    if (!controller.signal.aborted) console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }

  for (const runCleanup of cleanups) await runCleanup();
  // The Firebase clients keep reconnecting, which would keep the process alive.
  process.exit();
}
