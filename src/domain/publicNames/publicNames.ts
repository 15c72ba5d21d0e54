import { normalizeText } from '../input';
import {
  countVisibleCharacters,
  hasValidCharacters,
  removeInvisibleCharacters,
} from './nameCharacters';

/** The ranking scopes whose names residents choose. */
export const NAME_SCOPES = ['individual', 'group'] as const;
export type NameScope = (typeof NAME_SCOPES)[number];

/** The fields of a user or group that only staff set. */
export interface ModerationFlags {
  isNameHidden: boolean;
  isExcludedFromRankings?: boolean;
}

const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
const SEPARATORS = /[\s._*・!?,、。-]/;

// Lookarounds admit 必死ね and 死ねない. No other term here occurs inside an ordinary word.
const BLOCKED_SUBSTRINGS =
  /(?<![必決])死ね(?![なぬまるん])|殺すぞ|ぶっ殺|おまんこ|強姦|fuck|faggot|さんぽいんと(公式|運営|事務局)|sanpoint(official|staff|admin)/;
// Matched as whole words, because they occur in 支援交流, 基地外周, 相殺する, ユニセックス or Yamashita.
const BLOCKED_JAPANESE_WORD = /^(殺す|殺せ|きちがい|基地外|せっくす|ちんぽ|援交)$/;
const BLOCKED_ENGLISH_WORD = /\b(shit|bitch|cunt|porn|rape|sex|nazi|niggers?)\b/;
const CONTACT_DETAILS = /https?:|www\.|\w\.(com|net|org|jp)\b|\b0(-?\d){9,10}/;

function foldName(name: string): string {
  return normalizeText(removeInvisibleCharacters(name))
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, (katakana) =>
      String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    );
}

function hasBlockedTerm(foldedName: string): boolean {
  const words = foldedName.split(SEPARATORS);
  const joinedWords = words.join('');
  return (
    BLOCKED_SUBSTRINGS.test(joinedWords) ||
    [joinedWords, ...words].some(
      (word) => BLOCKED_JAPANESE_WORD.test(word) || BLOCKED_ENGLISH_WORD.test(word),
    )
  );
}

/**
 * Rejects plain abuse, impersonation of the programme, web addresses and phone numbers. Also
 * rejects a stored name that is invisible or that the name schema refuses for its characters.
 */
export function isNameAllowed(name: string): boolean {
  if (!hasValidCharacters(name) || countVisibleCharacters(name) === 0) return false;
  const foldedName = foldName(name);
  return !hasBlockedTerm(foldedName) && !CONTACT_DETAILS.test(foldedName);
}

/** Returns the name that other residents may see, or null when there is none. */
export function getPublicName(name: string, flags: ModerationFlags): string | null {
  return flags.isNameHidden || flags.isExcludedFromRankings || !isNameAllowed(name) ? null : name;
}

export function getPublicNickname(
  user: { nickname: string; isAnonymous: boolean } & ModerationFlags,
): string | null {
  return user.isAnonymous ? null : getPublicName(user.nickname, user);
}
