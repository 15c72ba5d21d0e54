import type { User } from '../account/user';
import { normalizeText } from '../input';

/** The ranking scopes whose names residents choose. */
export const NAME_SCOPES = ['individual', 'group'] as const;
export type NameScope = (typeof NAME_SCOPES)[number];

const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const SEPARATORS = /[\s._*・-]/g;

// Terms that also occur inside ordinary names, such as しね in よしね, are left to reports.
const BLOCKED_SUBSTRINGS =
  /死ね|殺す|殺せ|きちがい|基地外|せっくす|ちんぽ|おまんこ|強姦|援交|fuck|nigger|faggot|さんぽいんと(公式|運営|事務局)|sanpoint(official|staff|admin)/;
// Matched as whole words, because names such as Yamashita contain them.
const BLOCKED_WORDS = /\b(shit|bitch|cunt|porn|rape|sex|nazi)\b/;
const CONTACT_DETAILS = /https?:|www\.|\w\.(com|net|org|jp)\b|\b0(-?\d){9,10}/;

function foldName(name: string): string {
  return normalizeText(name)
    .replace(INVISIBLE_CHARACTERS, '')
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, (katakana) =>
      String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    );
}

/** Rejects plain abuse, impersonation of the programme, web addresses and phone numbers. */
export function isNameAllowed(name: string): boolean {
  const foldedName = foldName(name);
  return !(
    BLOCKED_SUBSTRINGS.test(foldedName.replace(SEPARATORS, '')) ||
    BLOCKED_WORDS.test(foldedName) ||
    CONTACT_DETAILS.test(foldedName)
  );
}

/** Returns the name that other residents may see, or null when there is none. */
export function getPublicNickname({
  nickname,
  isAnonymous,
  isNameHidden,
}: Pick<User, 'nickname' | 'isAnonymous' | 'isNameHidden'>): string | null {
  return isAnonymous || isNameHidden || !isNameAllowed(nickname) ? null : nickname;
}
