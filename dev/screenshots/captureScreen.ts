import type { PreviewPhone } from './PreviewPhone';

const LAYOUT_DELAY_MS = 300;
const MAX_CAPTURE_HEIGHT = 1500;

/** Runs in the browser. */
function measureScrollOverflow(): number {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) =>
      getComputedStyle(element).overflowY === 'auto' &&
      element.closest('[aria-hidden="true"]') === null,
  );
  const hasModal = document.querySelector('[aria-modal]') !== null;
  const overflows = scrollViews.map(
    ({ scrollHeight, clientHeight }) => scrollHeight - clientHeight,
  );
  return hasModal ? 0 : Math.max(0, ...overflows);
}

/** Writes a PNG of the screen, extended to show content that would need scrolling. */
export async function captureScreen(
  { page, variant }: PreviewPhone,
  path: string,
): Promise<Buffer> {
  const { width, height } = variant;
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  const overflow = await page.evaluate(measureScrollOverflow);
  if (overflow > 0) {
    await page.setViewportSize({ width, height: Math.min(height + overflow, MAX_CAPTURE_HEIGHT) });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
  }
  const image = await page.screenshot({ path });
  await page.setViewportSize({ width, height });
  return image;
}
