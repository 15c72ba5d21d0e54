import { normalizeCode } from '../input';
import { JOIN_CODE_LENGTH } from './group';

export const APP_URL_SCHEME = 'sanpoint';

const LINK_PATTERN = /\/join\/?\?(?:[^\s#]*&)?code=([\w-]+)/;
const JOIN_CODE_PATTERN = new RegExp(`^[A-Z0-9]{${JOIN_CODE_LENGTH}}$`);

/** `pageUrl` is the address of the `join` page of `serveStaticPage`. */
export function createInvitationUrl(pageUrl: string, joinCode: string): string {
  return `${pageUrl}?code=${joinCode}`;
}

/** Returns the address that opens Join in the installed app. */
export function createAppInvitationUrl(joinCode: string): string {
  return createInvitationUrl(`${APP_URL_SCHEME}://join`, joinCode);
}

/** Returns the normalised `text`, or null when it does not have the format of a join code. */
export function parseJoinCode(text: string): string | null {
  const joinCode = normalizeCode(text);
  return JOIN_CODE_PATTERN.test(joinCode) ? joinCode : null;
}

/** Returns the join code of the invitation link in `text`, which may be a whole message. */
export function findInvitationCode(text: string): string | null {
  return parseJoinCode(LINK_PATTERN.exec(text)?.[1] ?? '');
}
