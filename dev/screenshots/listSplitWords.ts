import { MAX_BOUND_TEXT_LENGTH, WORD_JOINER } from '../../src/i18n/bindPhrases';
import type { PreviewPhone } from './PreviewPhone';

const JAPANESE_CHARACTER = /[\u3041-\u9fff]/;

/** Runs in the browser. Returns the lines of each text on the screen, except selectable prose. */
function readTextLines(): string[][] {
  const elements = [...document.querySelectorAll('[dir="auto"]')].filter(
    (element) =>
      element.closest('[aria-hidden="true"]') === null &&
      getComputedStyle(element).userSelect !== 'text',
  );
  return elements.map((element) => {
    const lines: string[] = [];
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    let lineBottom = -Infinity;
    while (walker.nextNode()) {
      const text = walker.currentNode.nodeValue ?? '';
      for (let index = 0; index < text.length; index++) {
        range.setStart(walker.currentNode, index);
        range.setEnd(walker.currentNode, index + 1);
        const { top, bottom, width } = range.getBoundingClientRect();
        if (width > 0 && (top + bottom) / 2 > lineBottom) {
          lines.push('');
          lineBottom = bottom;
        }
        lines.push((lines.pop() ?? '') + text.charAt(index));
      }
    }
    return lines;
  });
}

const wordSegmenter = new Intl.Segmenter('ja', { granularity: 'word' });

function isSplitWord(line: string, nextLine: string): boolean {
  if (line.endsWith(WORD_JOINER) || line.endsWith('\u00a0')) return true;
  const text = line + nextLine;
  // Any other break in text with joiners is one that `splitPhrases` chose.
  if (text.includes(WORD_JOINER)) return false;
  return wordSegmenter.segment(text).containing(line.length)?.index !== line.length;
}

/**
 * Returns each line break inside a word, or between a number and its unit, as `line／nextLine`.
 * Skips what may wrap anywhere: prose, and Japanese text on an English screen.
 */
export async function listSplitWords({ page, variant }: PreviewPhone): Promise<string[]> {
  const texts = await page.evaluate(readTextLines);
  return texts
    .filter((lines) => lines.join('').replaceAll(WORD_JOINER, '').length <= MAX_BOUND_TEXT_LENGTH)
    .filter((lines) => variant.language === 'ja' || !JAPANESE_CHARACTER.test(lines.join('')))
    .flatMap((lines) => lines.slice(1).map((nextLine, index) => [lines[index] ?? '', nextLine]))
    .filter(([line = '', nextLine = '']) => isSplitWord(line, nextLine))
    .map((linePair) => linePair.join('／').replaceAll(WORD_JOINER, ''));
}
