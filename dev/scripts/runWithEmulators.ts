import { startEmulators } from '../emulators/startEmulators';
import { runProcess, runScript } from './processes';

runScript(async () => {
  const [command, ...commandArguments] = process.argv.slice(2);
  if (command === undefined) throw new Error('usage: runWithEmulators.ts <command> [arguments]');
  await startEmulators();
  await runProcess(command, commandArguments);
});
