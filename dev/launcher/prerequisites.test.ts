import { afterEach, describe, expect, it, vi } from 'vitest';
import { startHttpServer } from '../../test/support/httpServer';
import { assertEmulatorsInstalled, assertPortsFree } from './prerequisites';

afterEach(() => vi.unstubAllEnvs());

describe('prerequisites', () => {
  it('names a missing Firebase CLI', () => {
    vi.stubEnv('PATH', '/nonexistent');

    expect(assertEmulatorsInstalled).toThrow('The Firebase CLI is not on PATH.');
  });

  it('names a busy port and the setting that shifts it', async () => {
    const { port } = await startHttpServer((_request, response) => response.end());

    await expect(assertPortsFree({ auth: port })).rejects.toThrow(
      `Port ${port} (auth) is in use. Free it, or shift all ports with GWIJI_PORT_OFFSET.`,
    );
  });
});
