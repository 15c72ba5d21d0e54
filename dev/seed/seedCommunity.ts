import type { ServerContext } from '../../functions/src/runtime/serverContext';

export const seedCommunity: (context: ServerContext) => Promise<void> = async () => {};
