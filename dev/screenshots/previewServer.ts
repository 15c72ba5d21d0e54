import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';
import { runProcess } from '../scripts/processes';

const OUTPUT_DIRECTORY = path.resolve('dev/build');

export interface PreviewServer {
  url: string;
  close(): void;
}

export function exportPreview(): Promise<void> {
  const options = ['--platform', 'web', '--no-minify', '--output-dir', OUTPUT_DIRECTORY];
  return runProcess('npx', ['expo', 'export', ...options, 'dev']);
}

/** Serves the exported preview on a free loopback port. */
export async function servePreview(): Promise<PreviewServer> {
  const server = createServer(sirv(OUTPUT_DIRECTORY)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}/`, close: () => server.close() };
}
