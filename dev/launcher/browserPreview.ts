import { once } from 'node:events';
import { execa } from 'execa';
import express from 'express';
import { LOOPBACK_HOST } from '../environment';
import { getStackPorts } from '../stackAddresses';
import { resolveProjectPath } from './paths';

/** Exports the dev entry for the browser and serves it on the app port. Returns a function that stops it. */
export async function serveBrowserPreview(): Promise<() => void> {
  const { app: port } = getStackPorts();
  const outputDirectory = resolveProjectPath('dev/app/dist', String(port));
  await execa({
    cwd: resolveProjectPath('dev/app'),
    preferLocal: true,
  })`expo export --platform web --no-minify --output-dir ${outputDirectory}`;

  const server = express().use(express.static(outputDirectory)).listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  return () => void server.close();
}
