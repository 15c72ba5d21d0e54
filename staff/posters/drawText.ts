import { splitPhrases } from '../../src/i18n/splitPhrases';
import { COLORS } from '../../src/theme/colors';

const LINE_HEIGHT_RATIO = 1.3;
const MIN_FONT_SIZE = 11;
/** A smaller font is preferred to a last line with fewer characters. */
const MIN_LAST_LINE_LENGTH = 3;
/** The font has no emoji. */
const EMOJI = /\p{Emoji_Presentation}|\p{Extended_Pictographic}\ufe0f|\u200d/gu;

/** In points from the top left corner of the page. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface TextStyle {
  /** Reduced until the text fits. */
  fontSize: number;
  color?: string;
  isSingleLine?: boolean;
  align?: keyof typeof ALIGNMENT_FRACTIONS;
}

const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };

/** Breaks between phrases or words, and inside a word only when it is wider than a line. */
function wrapText(document: PDFKit.PDFDocument, text: string, width: number): string[] {
  const isTooWide = (line: string): boolean => document.widthOfString(line.trim()) > width;
  const segments = splitPhrases(text, width / document.widthOfString('あ'))
    .flatMap((phrase) => phrase.split(/(?<= )/))
    .flatMap((phrase) => (isTooWide(phrase) ? [...phrase] : phrase));

  const lines: string[] = [];
  let line = '';
  for (const segment of segments) {
    if (isTooWide(line + segment)) {
      lines.push(line.trim());
      line = '';
    }
    line += segment;
  }
  return [...lines, line.trim()];
}

/** Sets the largest font size at which `text` fits `box`, and truncates it at the smallest. */
function fitText(
  document: PDFKit.PDFDocument,
  text: string,
  box: Box,
  fontSize: number,
): { lines: string[]; lineHeight: number } {
  document.fontSize(fontSize);
  const lines = text.split('\n').flatMap((paragraph) => wrapText(document, paragraph, box.width));
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  const maxLineCount = Math.max(1, Math.floor(box.height / lineHeight));
  const isOverflowing = lines.length > maxLineCount;
  const hasShortLastLine = lines.length > 1 && (lines.at(-1) ?? '').length < MIN_LAST_LINE_LENGTH;
  if ((isOverflowing || hasShortLastLine) && fontSize > MIN_FONT_SIZE) {
    return fitText(document, text, box, fontSize - 1);
  }
  if (!isOverflowing) return { lines, lineHeight };

  const visibleText = lines.slice(0, maxLineCount).join('\n').replace(/.$/u, '…');
  return { lines: visibleText.split('\n'), lineHeight };
}

/** Draws `text` vertically centred in `box`. It never overflows, so it never adds a page. */
export function drawText(
  document: PDFKit.PDFDocument,
  text: string,
  box: Box,
  { fontSize, color = COLORS.light.onSurface, align = 'left', isSingleLine }: TextStyle,
): void {
  const fitBox = isSingleLine ? { ...box, height: 0 } : box;
  const { lines, lineHeight } = fitText(document, text.replace(EMOJI, ''), fitBox, fontSize);
  const top = box.y + (box.height - lines.length * lineHeight) / 2;
  document.fillColor(color);
  lines.forEach((line, index) => {
    const x = box.x + (box.width - document.widthOfString(line)) * ALIGNMENT_FRACTIONS[align];
    const y = top + (index + 0.5) * lineHeight;
    document.text(line, x, y, { lineBreak: false, baseline: 'middle' });
  });
}
