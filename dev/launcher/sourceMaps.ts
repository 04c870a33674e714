/** Returns the entries of a source map's `sources` that are this project's dev or test files. */
export function findDevSources(sources: string[]): string[] {
  return sources.filter(
    (source) => !source.includes('node_modules/') && /(^|\/)(dev|test)\/|\.test\.tsx?$/.test(source),
  );
}
