import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

export function getFixturePath(fileName: string): string {
  return join(import.meta.dirname, 'fixtures', fileName);
}

export async function readFixture(fileName: string, contentType: string): Promise<Blob> {
  return new Blob([await readFile(getFixturePath(fileName))], { type: contentType });
}
