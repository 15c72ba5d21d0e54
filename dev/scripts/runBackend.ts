import { once } from 'node:events';
import { runScript } from './processes';
import { scheduleRankingJob, startBackend } from './startBackend';

runScript(async () => {
  await startBackend();
  scheduleRankingJob();
  await once(process, 'SIGINT');
});
