import type { NetworkMonitor } from '@gwiji/app/services/networkMonitor';

export const browserNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: controller.signal });
    window.addEventListener('offline', () => listener(false), { signal: controller.signal });
    // The page came from the emulators' machine, which is reachable even where `navigator.onLine` is false.
    listener(true);
    return () => controller.abort();
  },
};
