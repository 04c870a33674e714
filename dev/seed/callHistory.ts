import type { SimulatorContext } from '../simulator/context';

export async function seedCallHistory(_context: SimulatorContext, _expertId: string): Promise<void> {}
