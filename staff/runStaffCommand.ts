import { Command, CommanderError } from 'commander';
import type { ServerContext } from '../functions/src/runtime/serverContext';
import { COMMANDS } from './commands';
import { EXIT_CODES, type ExitCode, type Terminal } from './runtime/StaffContext';

/** What an entry point supplies. */
export interface StaffBackend {
  /** Without it, `--project` is required. */
  defaultProjectId?: string;
  connectToProject(projectId: string): Promise<ServerContext>;
}

interface StaffEnvironment extends StaffBackend {
  operator: string;
  terminal: Terminal;
}

function getParameters(command: Command): object {
  const values = command.registeredArguments.map((argument, index) => [
    argument.name(),
    command.processedArgs[index],
  ]);
  return { ...Object.fromEntries(values), ...command.opts() };
}

export function describeError(error: unknown): string {
  return `error: ${error instanceof Error ? error.message : String(error)}`;
}

/** Runs one command line, and reports every failure through the terminal and the exit code. */
export async function runStaffCommand(
  commandArguments: string[],
  { defaultProjectId, connectToProject, operator, terminal }: StaffEnvironment,
): Promise<ExitCode> {
  const program = new Command('staff')
    .description('Runs the Sanpoint programme. A change is only previewed until you add --apply.')
    .requiredOption('--project <id>', 'the Firebase project', defaultProjectId)
    .configureHelp({ showGlobalOptions: true })
    .configureOutput({
      writeOut: (text) => terminal.printLine(text.trimEnd()),
      writeErr: (text) => terminal.printStatus(text.trimEnd()),
    })
    .exitOverride();

  let exitCode: ExitCode = EXIT_CODES.success;
  for (const [commandName, definition] of Object.entries(COMMANDS)) {
    const command = program.command(commandName).description(definition.description);
    definition.arguments?.forEach((argument) => command.addArgument(argument));
    definition.options?.forEach((option) => command.addOption(option));
    command.action(async () => {
      const server = await connectToProject(program.getOptionValue('project'));
      const runHandler = await definition.loadHandler();
      const context = { ...server, operator, terminal, commandName };
      exitCode = (await runHandler(context, getParameters(command) as never)) ?? exitCode;
    });
  }

  try {
    await program.parseAsync(commandArguments, { from: 'user' });
    return exitCode;
  } catch (error) {
    // Commander has printed its own message, or the help that was asked for.
    const isHelp = error instanceof CommanderError && error.exitCode === 0;
    if (!(error instanceof CommanderError)) terminal.printStatus(describeError(error));
    return isHelp ? EXIT_CODES.success : EXIT_CODES.failure;
  }
}
