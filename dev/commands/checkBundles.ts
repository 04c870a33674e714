import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { runCommand } from '../launcher/command';
import { resolveProjectPath } from '../launcher/paths';
import { findDevSources } from '../launcher/sourceMaps';

const BUNDLE_DIRECTORIES = [
  'functions/lib',
  'apps/gwiji/dist/_expo/static/js/android',
  'apps/gwiji/dist/_expo/static/js/ios',
];

void runCommand(async () => {
  for (const directory of BUNDLE_DIRECTORIES) {
    const mapNames = (await readdir(resolveProjectPath(directory))).filter((name) => name.endsWith('.map'));
    if (mapNames.length === 0)
      throw new Error(`${directory} has no source map. Run \`npm run build\` first.`);

    for (const mapName of mapNames) {
      const { sources } = JSON.parse(await readFile(resolveProjectPath(directory, mapName), 'utf8')) as {
        sources: string[];
      };
      const devSources = findDevSources(sources);
      if (devSources.length > 0)
        throw new Error(`${join(directory, mapName)} contains ${devSources.join(', ')}.`);
      console.log(`${directory}: ${sources.length} source files, none from dev/ or test/.`);
    }
  }
});
