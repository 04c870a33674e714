import type { ServerServices } from '../services/serverServices';

export function createAccountFunctions(_services: ServerServices) {
  return {};
}
