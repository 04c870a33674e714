import type { ServerServices } from '../services/serverServices';

export function createWalletFunctions(_services: ServerServices) {
  return {};
}
