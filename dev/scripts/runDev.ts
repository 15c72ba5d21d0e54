import { METRO_PORT } from '../emulators/addresses';
import { runProcess, runScript } from './processes';
import { scheduleRankingJob, startBackend } from './startBackend';

runScript(async () => {
  const expoArguments = process.argv.slice(2);
  await startBackend();
  scheduleRankingJob();
  await runProcess('expo', ['start', ...expoArguments, '--port', String(METRO_PORT)]);
});
