import type { SimulatorContext } from '../simulator/context';

export async function seedWalletHistory(_context: SimulatorContext, _expertId: string): Promise<void> {}
