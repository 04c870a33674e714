import type { SimulatorContext } from '../simulator/context';

export async function seedGroupHistory(_context: SimulatorContext, _expertId: string): Promise<void> {}
