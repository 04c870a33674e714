import type { ServerServices } from '../services/serverServices';

export function createNotificationFunctions(_services: ServerServices) {
  return {};
}
