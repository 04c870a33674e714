import { vi } from 'vitest';

class CrashError extends Error {}

/**
 * Runs `operation` on a server that terminates at step `crashStep`. The start and the end of each transaction
 * and of each gateway call are steps, and no step runs after the crash. Resolves to whether it crashed.
 */
export async function runWithCrash({ firestore, paymentsGateway }, crashStep, operation) {
  let stepCount = 0;

  function countStep() {
    if (++stepCount >= crashStep) throw new CrashError(`The server terminated at step ${crashStep}.`);
  }

  function interceptMethod(target, methodName) {
    const originalMethod = target[methodName].bind(target);
    return vi.spyOn(target, methodName).mockImplementation(async (...args) => {
      countStep();
      const result = await originalMethod(...args);
      countStep();
      return result;
    });
  }

  const spies = [
    interceptMethod(firestore, 'runTransaction'),
    ...['credit', 'refund', 'payout'].map((methodName) => interceptMethod(paymentsGateway, methodName)),
  ];
  try {
    await operation();
  } catch (error) {
    if (!(error instanceof CrashError)) throw error;
  } finally {
    for (const spy of spies) spy.mockRestore();
  }
  return stepCount >= crashStep;
}
