import type { ServerServices } from '../services/serverServices';

export function createCallFunctions(_services: ServerServices) {
  return {};
}
