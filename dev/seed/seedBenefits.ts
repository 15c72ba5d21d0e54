import type { ServerContext } from '../../functions/src/runtime/serverContext';

export const seedBenefits: (context: ServerContext) => Promise<void> = async () => {};
