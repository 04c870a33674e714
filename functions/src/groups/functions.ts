import type { ServerServices } from '../services/serverServices';

export function createGroupFunctions(_services: ServerServices) {
  return {};
}
