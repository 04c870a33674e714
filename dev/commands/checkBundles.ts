import { deepStrictEqual } from 'node:assert';
import { readdir, readFile } from 'node:fs/promises';
import { createFunctions } from '../../functions/src/createFunctions';
import { createDevServices } from '../functions/devServices';
import { runCommand } from '../launcher/command';
import { listDeployedFunctions } from '../launcher/deployedFunctions';
import { resolveProjectPath } from '../launcher/paths';
import { findDevSources } from '../launcher/sourceMaps';

const BUNDLE_DIRECTORIES = [
  'functions/lib',
  'apps/gwiji/dist/_expo/static/js/android',
  'apps/gwiji/dist/_expo/static/js/ios',
];

async function assertNoDevSources(directory: string): Promise<void> {
  const mapNames = (await readdir(resolveProjectPath(directory))).filter((name) => name.endsWith('.map'));
  if (mapNames.length === 0) throw new Error(`${directory} has no source map. Run \`npm run build\` first.`);

  for (const mapName of mapNames) {
    const sourceMap: { sources: string[] } = JSON.parse(
      await readFile(resolveProjectPath(directory, mapName), 'utf8'),
    );
    const devSources = findDevSources(sourceMap.sources);
    if (devSources.length > 0) throw new Error(`${directory}/${mapName} contains ${devSources.join(', ')}.`);
    console.log(`${directory}: ${sourceMap.sources.length} source files, none from dev/ or test/.`);
  }
}

void runCommand(async (command) => {
  for (const directory of BUNDLE_DIRECTORIES) await assertNoDevSources(directory);

  const functionNames = await listDeployedFunctions(command);
  deepStrictEqual(functionNames, Object.keys(createFunctions(createDevServices())));
  console.log(
    `The installed functions bundle exports ${functionNames.length} functions: ${functionNames.join(', ')}.`,
  );
});
