import type { SimulatorContext } from '../simulator/context';

export async function seedChatHistory(_context: SimulatorContext, _expertId: string): Promise<void> {}
