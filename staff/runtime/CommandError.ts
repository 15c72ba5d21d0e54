/** Ends a command with exit code 2. `message` names the cause and the remedy. */
export class CommandError extends Error {}
