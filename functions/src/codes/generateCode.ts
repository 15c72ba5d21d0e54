import { randomInt } from 'node:crypto';
import { CODE_ALPHABET } from '../../../src/domain/input';

export function generateCode(length: number, alphabet: string = CODE_ALPHABET): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}
