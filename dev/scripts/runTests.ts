import { availableParallelism } from 'node:os';
import { startEmulators } from '../emulators/startEmulators';
import { runProcess, runScript } from './processes';

/** These share the one project that the Functions emulator serves, so their files run serially. */
const HTTP_PROJECTS = ['http', 'acceptance-ios', 'acceptance-android'];

type Stage = () => Promise<void>;

function runJest(workerCount: number, jestArguments: string[]): Promise<void> {
  return runProcess('jest', [`--maxWorkers=${workerCount}`, ...jestArguments]);
}

/** Runs every stage, also after a failure, and returns the errors. */
async function runStages(stages: Stage[]): Promise<unknown[]> {
  const errors: unknown[] = [];
  for (const stage of stages) await stage().catch((error: unknown) => errors.push(error));
  return errors;
}

runScript(async () => {
  const staticChecks = runStages([
    () => runProcess('npm', ['run', 'typecheck']),
    () => runProcess('npm', ['run', 'lint']),
  ]);

  // The optimising compiler and concurrent collector would take cores from the tests.
  process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC -Xmn512m';
  await startEmulators({ hasSharedFunctionProcess: true, hasDefaultRules: false });

  const errorLists = await Promise.all([
    staticChecks,
    staticChecks.then(() => runStages([() => runJest(1, ['--selectProjects', ...HTTP_PROJECTS])])),
    runStages([() => runJest(1, ['--selectProjects', 'browser'])]),
    runStages([
      () =>
        runJest(availableParallelism(), [
          '--ignoreProjects',
          'benchmark',
          'browser',
          ...HTTP_PROJECTS,
        ]),
    ]),
  ]);
  const errors = errorLists.flat();
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} stages failed`);
});
