import type { Setting } from '../account/AccountSettings';

/** Follows the resident's municipality when it changes. */
export const HOME_AREA = 'home';

/** `HOME_AREA`, another municipality's id, or null for all areas. */
export const EVENT_AREA: Setting<string | null> = { key: 'eventArea', defaultValue: HOME_AREA };
