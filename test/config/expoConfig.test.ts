import { readFile } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import { execa } from 'execa';
import { beforeAll, describe, expect, it } from 'vitest';
import { dependencies } from '../../apps/gwiji/package.json';
import { resolveProjectPath } from '../../dev/launcher/paths';

let config;
let androidManifest;
let infoPlist;

beforeAll(async () => {
  const { stdout } = await execa({
    cwd: resolveProjectPath('apps/gwiji'),
    preferLocal: true,
  })`expo config --type introspect --json`;
  config = JSON.parse(stdout);
  androidManifest = config._internal.modResults.android.manifest.manifest;
  infoPlist = config._internal.modResults.ios.infoPlist;
});

/** Gradle merges these into the app's manifest, and the resolved config does not list them. */
async function getLibraryPermissions() {
  const manifestPaths = Object.keys(dependencies)
    .map((name) => resolveProjectPath('node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  const manifests = await Promise.all(manifestPaths.map((path) => readFile(path, 'utf8')));
  return [...manifests.join().matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map(
    ([, name]) => name,
  );
}

const getUsageTexts = (fields) =>
  Object.fromEntries(Object.entries(fields).filter(([key]) => key.endsWith('UsageDescription')));

describe('resolved Expo config', () => {
  it('requests only the Android permissions that the app uses', async () => {
    const entries = androidManifest['uses-permission'].map(({ $ }) => $);
    const permissions = new Set([
      ...entries.map((entry) => entry['android:name']),
      ...(await getLibraryPermissions()),
    ]);
    for (const entry of entries)
      if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);

    expect([...permissions].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'BLUETOOTH',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_CAMERA',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'READ_EXTERNAL_STORAGE',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('limits storage access to the Android versions whose pickers need it', () => {
    const storageEntries = androidManifest['uses-permission'].filter(({ $ }) =>
      $['android:name'].endsWith('_EXTERNAL_STORAGE'),
    );

    expect(storageEntries.map(({ $ }) => $['android:maxSdkVersion'])).toEqual(['32', '32']);
  });

  it("gives each iOS permission the app's own text", () => {
    expect(getUsageTexts(infoPlist)).toEqual(config.locales.en.ios);
  });

  it('has a Swahili text for each iOS permission', () => {
    expect(Object.keys(config.locales.sw.ios)).toEqual(Object.keys(getUsageTexts(infoPlist)));
  });

  it('has only the iOS background mode that calls need', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
  });
});
