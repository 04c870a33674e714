import { defineConfig } from 'vitest/config';

const browserOptions = { globalSetup: 'test/browser/support/globalSetup.ts', testTimeout: 240_000 };

export default defineConfig({
  test: {
    testTimeout: 90_000,
    hookTimeout: 90_000,
    // The Firestore emulator can fail one file's commit while another file closes a listener.
    maxWorkers: 1,
    silent: 'passed-only',
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{packages,benchmarks,dev/launcher,functions/src/services,test/config}/**/*.test.ts'],
        },
      },
      // The remaining projects need a running backend.
      { extends: true, test: { name: 'indexes', include: ['test/indexes/*.test.ts'] } },
      { extends: true, test: { name: 'soak', include: ['test/soak/*.test.ts'], testTimeout: 3_600_000 } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['{functions/src,test/rules,test/server}/**/*.test.ts'],
          exclude: ['functions/src/services/**'],
        },
      },
      { extends: true, test: { name: 'browser', include: ['test/browser/*.test.ts'], ...browserOptions } },
      {
        extends: true,
        test: { name: 'screenshots', include: ['test/browser/screenshots/*.test.ts'], ...browserOptions },
      },
    ],
  },
});
