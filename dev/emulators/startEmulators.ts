import { execFileSync } from 'node:child_process';
import { createWriteStream, writeFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import firebaseConfig from '../../firebase.json';
import { startProcess } from '../scripts/processes';
import { EMULATOR_HOST, INSPECTOR_PORT, PORT_OFFSET, PROJECT_ID } from './addresses';

const CONFIG_PATH = `firebase.local-${PORT_OFFSET}.json`;
const LOG_PATH = `emulators-${PORT_OFFSET}.log`;

interface EmulatorOptions {
  /** Runs all functions serially in one process, instead of starting a process for each. */
  hasSharedFunctionProcess?: boolean;
  /** The emulator compiles them again for every project. When false, a project needs `uploadRules`. */
  hasDefaultRules?: boolean;
}

/** The Firebase CLI takes hosts and ports only from a file in the project root. */
function writeEmulatorConfig(hasDefaultRules: boolean): void {
  const config = JSON.stringify(firebaseConfig, (key, value: unknown) => {
    if (key === 'rules' && !hasDefaultRules) return undefined;
    if (key === 'port' || key === 'websocketPort') return Number(value) + PORT_OFFSET;
    return key === 'host' ? EMULATOR_HOST : value;
  });
  writeFileSync(CONFIG_PATH, config);
}

/** Builds the functions, and resolves once the Auth, Firestore and Functions emulators listen. */
export function startEmulators({
  hasSharedFunctionProcess = false,
  hasDefaultRules = true,
}: EmulatorOptions = {}): Promise<void> {
  console.log(`Starting the Firebase emulators (output in ${LOG_PATH})`);
  execFileSync('npm', ['run', '--silent', 'build', '--workspace', 'functions'], {
    stdio: 'inherit',
  });
  writeEmulatorConfig(hasDefaultRules);

  const options = ['--only', 'auth,firestore,functions', '--project', PROJECT_ID];
  if (hasSharedFunctionProcess) options.push('--inspect-functions', String(INSPECTOR_PORT));
  const child = startProcess(
    'firebase',
    ['emulators:start', ...options, '--config', CONFIG_PATH],
    ['ignore', 'pipe', 'inherit'],
  );
  const { stdout } = child;
  if (stdout === null) throw new Error('firebase was started without a stdout pipe');
  stdout.pipe(createWriteStream(LOG_PATH));

  return new Promise((resolve, reject) => {
    let lastLine = '';
    createInterface({ input: stdout }).on('line', (line) => {
      lastLine = line || lastLine;
      if (line.includes('All emulators ready')) resolve();
    });
    child.on('error', (cause) => reject(new Error('firebase is not on PATH', { cause })));
    child.on('close', (code) => reject(new Error(`firebase exited with ${code}: ${lastLine}`)));
  });
}
