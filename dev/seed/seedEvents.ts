import type { ServerContext } from '../../functions/src/runtime/serverContext';

export const seedEvents: (context: ServerContext) => Promise<void> = async () => {};
