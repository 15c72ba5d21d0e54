import type { Municipality } from '../../src/domain/municipality';
import { toComparisonKey } from './cellText';
import { getPrefectureName } from './prefectureNames';

/** Stands for a document without `municipalityId`. */
export const WHOLE_PREFECTURE = 'all';
const WHOLE_PREFECTURE_NAME = '県全域';
const WHOLE_PREFECTURE_ALIASES = [WHOLE_PREFECTURE, WHOLE_PREFECTURE_NAME, '県内全域', '全域'];

const CHECK_DIGIT_WEIGHTS = [6, 5, 4, 3, 2];
const POSTAL_CODE = /^〒?\d{3}[-‐−ー]?\d{4}/;
const DISTRICT = /^[^都府県]{1,5}?郡/;

function toLookupKey(text: string): string {
  return toComparisonKey(text).replace(/ヶ/g, 'ケ');
}

/** Returns the five- and six-digit codes, also without the leading zero that Excel drops. */
function listCodes(code: string): string[] {
  const sum = CHECK_DIGIT_WEIGHTS.reduce(
    (total, weight, index) => total + weight * Number(code[index]),
    0,
  );
  const checkDigit = (11 - (sum % 11)) % 10;
  return [code, `${code}${checkDigit}`].flatMap((text) => [text, text.replace(/^0/, '')]);
}

/** Finds the loaded municipalities by code, name or address. */
export class MunicipalityIndex {
  readonly entries: Municipality[];
  readonly prefectureName: string;
  private readonly idsByKey = new Map<string, string>();

  constructor(municipalities: Municipality[]) {
    this.entries = municipalities;
    this.prefectureName = getPrefectureName(municipalities[0]?.id ?? '');
    this.addAliases(WHOLE_PREFECTURE, WHOLE_PREFECTURE_ALIASES);
    for (const { id, name, nameKana, nameEn } of municipalities) {
      const prefectureCodes = listCodes(`${id.slice(0, 2)}000`);
      this.addAliases(WHOLE_PREFECTURE, [getPrefectureName(id), ...prefectureCodes]);
      this.addAliases(id, [...listCodes(id), name, nameKana, nameEn]);
    }
  }

  getName(municipalityId: string | null | undefined): string {
    if (!municipalityId || municipalityId === WHOLE_PREFECTURE) return WHOLE_PREFECTURE_NAME;
    return this.entries.find(({ id }) => id === municipalityId)?.name ?? municipalityId;
  }

  /** Returns the id for a code or a name, or `WHOLE_PREFECTURE`. */
  findId(text: string): string | undefined {
    const id = this.idsByKey.get(toLookupKey(text));
    if (id !== undefined) return id;
    const match = this.matchAddress(text);
    return match?.remainder === '' ? match.id : undefined;
  }

  findIdByAddress(address: string): string | undefined {
    return this.matchAddress(address)?.id;
  }

  private addAliases(id: string, aliases: (string | undefined)[]): void {
    for (const alias of aliases) if (alias) this.idsByKey.set(toLookupKey(alias), id);
  }

  /** The name must start the address, because street and building names contain other towns. */
  private matchAddress(address: string): { id: string; remainder: string } | undefined {
    const fullAddress = toLookupKey(address).replace(POSTAL_CODE, '');
    for (const { id, name } of this.entries) {
      const nameKey = toLookupKey(name);
      const localAddress = fullAddress.replace(new RegExp(`^${getPrefectureName(id)}`), '');
      const text = [localAddress, localAddress.replace(DISTRICT, '')].find((candidate) =>
        candidate.startsWith(nameKey),
      );
      if (text !== undefined) return { id, remainder: text.slice(nameKey.length) };
    }
    return undefined;
  }
}
