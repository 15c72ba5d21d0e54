import { appConfigDocumentSchema } from '../../../src/domain/account/appVersion';
import { MINUTE_MS } from '../../../src/domain/dates';
import { parseStaffSnapshots } from '../firestore/parseStaffSnapshots';
import { InstanceCache } from '../runtime/InstanceCache';
import type { ServerContext } from '../runtime/serverContext';

const APP_CONFIG_PATH = 'config/app';

const cache = new InstanceCache<string | null>(5 * MINUTE_MS);

/** Returns null when `config/app.minimumVersion` is missing or malformed. */
export function readMinimumVersion(context: ServerContext): Promise<string | null> {
  return cache.getValue(context, APP_CONFIG_PATH, async () => {
    const snapshot = await context.firestore.doc(APP_CONFIG_PATH).get();
    const [appConfig] = parseStaffSnapshots('config', [snapshot], appConfigDocumentSchema);
    return appConfig?.minimumVersion ?? null;
  });
}
