import { once } from 'node:events';
import { runScript } from './processes';
import { startBackend } from './startBackend';

runScript(async () => {
  await startBackend();
  await once(process, 'SIGINT');
});
