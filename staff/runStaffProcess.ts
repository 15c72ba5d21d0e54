import { hostname, userInfo } from 'node:os';
import { describeError, runStaffCommand, type StaffBackend } from './runStaffCommand';
import { EXIT_CODES, type Terminal } from './runtime/StaffContext';

/** Text from a sheet or a resident must not move the cursor or reorder the output. */
const CONTROL_CHARACTERS = /[^\P{Cc}\n]|\p{Bidi_Control}/gu;

const terminal: Terminal = {
  printLine: (text) => console.log(text.replace(CONTROL_CHARACTERS, ' ')),
  printStatus: (text) => console.error(text.replace(CONTROL_CHARACTERS, ' ')),
};

/** Runs this process's command line against `backend`, and sets its exit code. */
export async function runStaffProcess(backend: StaffBackend): Promise<void> {
  // Node would exit with 1, which here means that only some rows were refused.
  process.on('uncaughtException', (error) => {
    terminal.printStatus(describeError(error));
    process.exit(EXIT_CODES.failure);
  });
  // npm runs a script in the package's directory, but file paths are relative to the caller's.
  process.chdir(process.env.INIT_CWD ?? '.');

  const operator = `${userInfo().username}@${hostname()}`;
  process.exitCode = await runStaffCommand(process.argv.slice(2), {
    ...backend,
    operator,
    terminal,
  });
}
