import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';

/** Lets Expo and the Admin SDK run without internet access or a display. */
const CHILD_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
  // Rendering and linting allocate fast, and spend a tenth of their time collecting a small heap.
  NODE_OPTIONS: '--max-semi-space-size=64',
};
const INTERRUPTED_EXIT_CODE = 130;

const runningProcesses = new Set<ChildProcess>();

/** Starts a child in its own process group, which `runScript` stops when the script ends. */
export function startProcess(
  command: string,
  commandArguments: string[],
  stdio: StdioOptions = ['ignore', 'inherit', 'inherit'],
): ChildProcess {
  const env = { ...CHILD_ENVIRONMENT, ...process.env };
  const child = spawn(command, commandArguments, { stdio, env, detached: true });
  child.on('spawn', () => runningProcesses.add(child));
  child.on('exit', () => runningProcesses.delete(child));
  return child;
}

/** Rejects unless the command exits with code 0. */
export async function runProcess(command: string, commandArguments: string[]): Promise<void> {
  const [exitCode] = await once(startProcess(command, commandArguments), 'exit');
  if (exitCode !== 0)
    throw new Error(`${command} ${commandArguments.join(' ')} exited with ${exitCode}`);
}

async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.pid === undefined) return;
  process.kill(-child.pid, 'SIGINT');
  await once(child, 'exit');
}

/** Runs `main`, then stops every child process, also after an error or Ctrl-C. */
export function runScript(main: () => Promise<void>): void {
  let isExiting = false;

  async function exitScript(exitCode: number): Promise<void> {
    // A second SIGINT makes the Firebase CLI exit without stopping its Java process.
    if (isExiting) return;
    isExiting = true;
    await Promise.all([...runningProcesses].map(stopProcess));
    process.exit(exitCode);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void exitScript(INTERRUPTED_EXIT_CODE));
  }
  main().then(
    () => exitScript(0),
    (error: unknown) => {
      if (!isExiting) console.error(error);
      return exitScript(1);
    },
  );
}
