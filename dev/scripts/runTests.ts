import { availableParallelism } from 'node:os';
import { startEmulators } from '../emulators/startEmulators';
import { runProcess, runScript } from './processes';

/** These share the one project that the Functions emulator serves, so their files run serially. */
const HTTP_PROJECTS = ['http', 'acceptance-ios', 'acceptance-android'];

function runJest(workerCount: number, jestArguments: string[]): Promise<void> {
  return runProcess('jest', [`--maxWorkers=${workerCount}`, ...jestArguments]);
}

runScript(async () => {
  const staticChecks = ['typecheck', 'lint'].map((script) => runProcess('npm', ['run', script]));
  const staticResults = Promise.allSettled(staticChecks);

  // The optimising compiler and concurrent collector would take cores from the tests.
  process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC -Xmn512m';
  await startEmulators({ hasSharedFunctionProcess: true, hasDefaultRules: false });

  const results = await Promise.allSettled([
    ...staticChecks,
    staticResults.then(() => runJest(1, ['--selectProjects', ...HTTP_PROJECTS])),
    runJest(1, ['--selectProjects', 'browser']),
    runJest(availableParallelism(), ['--ignoreProjects', 'benchmark', 'browser', ...HTTP_PROJECTS]),
  ]);
  const errors = results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []));
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} stages failed`);
});
