import path from 'node:path';
import QRCode from 'qrcode';
import drawSvg from 'svg-to-pdfkit';
import { tabs } from '../../src/i18n/ja/common';
import { checkIn } from '../../src/i18n/ja/events';
import { COLORS } from '../../src/theme/colors';
import { getEventPictureSvg } from '../../src/theme/eventPictures';
import type { StaffEvent } from '../events/readEvents';
import { drawText, type Box } from './drawText';
import { formatEventTime } from './formatEventTime';

type Document = PDFKit.PDFDocument;

const { primary, onPrimary, onSurfaceVariant, outlineVariant, background } = COLORS.light;
const APP_ICON_PATH = path.join(__dirname, '../../assets/icon.png');

// An A4 page is 595 by 842 points. Office printers leave about 15 of them blank at each edge.
const CONTENT = { x: 32, width: 531 };
const CORNER_RADIUS = 16;
const ICON_BOX: Box = { x: CONTENT.x, y: 26, width: 30, height: 30 };
const HEADER_BOX: Box = { x: 70, y: 26, width: 493, height: 30 };
const PICTURE_BOX: Box = { x: CONTENT.x, y: 66, width: 397, height: 170 };
const POINTS_BOX: Box = { ...PICTURE_BOX, x: 439, width: 124 };
const TITLE_BOX: Box = { ...CONTENT, y: 244, height: 86 };
const TIME_BOX: Box = { ...CONTENT, y: 332, height: 36 };
const VENUE_BOX: Box = { ...CONTENT, y: 370, height: 44 };
const PANEL_BOX: Box = { ...CONTENT, y: 424, height: 390 };
const PANEL_TITLE_BOX: Box = { ...PANEL_BOX, height: 46 };
const QR_CODE_BOX: Box = { x: 34, y: 472, width: 270, height: 270 };
const CODE_BOX: Box = { ...CONTENT, y: 744, height: 70 };
const FIRST_STEP_BOX: Box = { x: 300, y: 482, width: 245, height: 83 };

const STEP_TEXTS = [
  `アプリを開き、下の\n「${tabs.Events}」を押す`,
  `このイベントを選び、\n「${checkIn.title}」を押す`,
  `「${checkIn.methods.camera}」を押して、\n左のコードを写す`,
];

function addRoundedPath(document: Document, box: Box, radius = CORNER_RADIUS): Document {
  return document.roundedRect(box.x, box.y, box.width, box.height, radius);
}

function fillBox(document: Document, { x, y, width, height }: Box, color: string): void {
  document.rect(x, y, width, height).fill(color);
}

function drawSvgInBox(document: Document, svg: string, { x, y, width, height }: Box): void {
  drawSvg(document, svg, x, y, { width, height });
}

function toSingleLine(text: string): string {
  return text.replace(/\s+/g, ' ');
}

function drawHeader(document: Document, prefectureName: string): void {
  addRoundedPath(document.save(), ICON_BOX, 7).clip();
  document.image(APP_ICON_PATH, ICON_BOX.x, ICON_BOX.y, { width: ICON_BOX.width }).restore();
  drawText(document, 'さんポイント', HEADER_BOX, { fontSize: 20 });
  drawText(document, `${prefectureName} 健康ポイント対象イベント`, HEADER_BOX, {
    fontSize: 14,
    color: onSurfaceVariant,
    align: 'right',
  });
}

function drawPoints(document: Document, points: number): void {
  addRoundedPath(document, POINTS_BOX).fill(COLORS.dark.points);
  const lines = [
    { text: '参加で', top: 26, height: 28, fontSize: 20 },
    { text: points.toLocaleString('ja'), top: 52, height: 66, fontSize: 56 },
    { text: 'ポイント', top: 118, height: 28, fontSize: 20 },
  ];
  for (const { text, top, height, fontSize } of lines) {
    const box = {
      x: POINTS_BOX.x + 8,
      y: POINTS_BOX.y + top,
      width: POINTS_BOX.width - 16,
      height,
    };
    drawText(document, text, box, { fontSize, align: 'center', isSingleLine: true });
  }
}

function drawPicture(document: Document, { category, points }: StaffEvent): void {
  const box = points > 0 ? PICTURE_BOX : { ...PICTURE_BOX, ...CONTENT };
  addRoundedPath(document.save(), box).clip();
  drawSvgInBox(document, getEventPictureSvg(category), box);
  document.restore();
}

function drawDetail(document: Document, label: string, text: string, box: Box): void {
  const labelBox = { x: box.x, y: box.y + (box.height - 28) / 2, width: 60, height: 28 };
  const indent = labelBox.width + 12;
  addRoundedPath(document, labelBox, labelBox.height / 2).fill(primary);
  drawText(document, label, labelBox, { fontSize: 16, color: onPrimary, align: 'center' });
  drawText(
    document,
    text,
    { ...box, x: box.x + indent, width: box.width - indent },
    { fontSize: 22 },
  );
}

function drawStep(document: Document, text: string, index: number): void {
  const box = { ...FIRST_STEP_BOX, y: FIRST_STEP_BOX.y + index * FIRST_STEP_BOX.height };
  const numberBox = { x: box.x, y: box.y + (box.height - 36) / 2, width: 36, height: 36 };
  const indent = numberBox.width + 10;
  if (index > 0) fillBox(document, { ...box, height: 1 }, outlineVariant);
  addRoundedPath(document, numberBox, numberBox.width / 2).fill(primary);
  drawText(document, String(index + 1), numberBox, {
    fontSize: 22,
    color: onPrimary,
    align: 'center',
  });
  drawText(
    document,
    text,
    { ...box, x: box.x + indent, width: box.width - indent },
    { fontSize: 20 },
  );
}

async function drawCheckInPanel(document: Document, checkInCode: string): Promise<void> {
  addRoundedPath(document.save(), PANEL_BOX).clip();
  fillBox(document, PANEL_TITLE_BOX, primary);
  fillBox(document, CODE_BOX, background);
  addRoundedPath(document.restore(), PANEL_BOX).lineWidth(2).stroke(primary);
  drawText(document, '「さんポイント」アプリでチェックイン', PANEL_TITLE_BOX, {
    fontSize: 24,
    color: onPrimary,
    align: 'center',
  });

  const qrCodeSvg = await QRCode.toString(checkInCode, { type: 'svg', errorCorrectionLevel: 'H' });
  drawSvgInBox(document, qrCodeSvg, QR_CODE_BOX);
  STEP_TEXTS.forEach((text, index) => drawStep(document, text, index));

  const hintBox = { ...CODE_BOX, x: 56, width: 190 };
  drawText(document, '読み取れないときは、\nこのコードを入力', hintBox, { fontSize: 18 });
  drawText(
    document,
    checkInCode,
    { ...CODE_BOX, x: 246, width: 300 },
    { fontSize: 50, align: 'center' },
  );
}

/** Draws one event on the current page. */
export async function drawPoster(
  document: Document,
  event: StaffEvent,
  prefectureName: string,
): Promise<void> {
  drawHeader(document, prefectureName);
  drawPicture(document, event);
  if (event.points > 0) drawPoints(document, event.points);

  drawText(document, toSingleLine(event.title), TITLE_BOX, { fontSize: 40 });
  drawDetail(document, '日時', formatEventTime(event), TIME_BOX);
  drawDetail(document, '会場', toSingleLine(event.venue), VENUE_BOX);
  await drawCheckInPanel(document, event.checkInCode);
}
