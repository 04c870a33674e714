import { setTimeout } from 'node:timers/promises';
import { processDeadlines } from '../../functions/src/deadlines/processDeadlines';
import { createSimulatorContext, type SimulatorContext } from '../simulator/context';
import { startSimulator } from '../simulator/server';
import { getStackPorts } from '../stackAddresses';
import type { Command } from './command';
import { startEmulators } from './emulators';
import { assertEmulatorsInstalled, assertPortsFree } from './prerequisites';

const DEADLINE_INTERVAL_MS = 2_000;

/** The emulator does not fire scheduled functions. */
async function runDeadlineLoop({ services, deadlineMutex }: SimulatorContext): Promise<void> {
  while (true) {
    await setTimeout(DEADLINE_INTERVAL_MS);
    await deadlineMutex.runExclusive(() => processDeadlines(services));
  }
}

/** Starts the emulators, the simulator and the deadline handler. */
export async function startBackend(command: Command): Promise<SimulatorContext> {
  const ports = getStackPorts();
  assertEmulatorsInstalled();
  await assertPortsFree(ports);

  console.log('Starting the Firebase emulators…');
  await startEmulators(command, ports);
  const context = createSimulatorContext();
  await startSimulator(context, ports);
  void runDeadlineLoop(context);
  return context;
}
