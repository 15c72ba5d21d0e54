import type { Browser } from 'playwright-core';

/** Writes one PNG with `images` side by side. */
export async function writeContactSheet(
  browser: Browser,
  images: Buffer[],
  path: string,
): Promise<void> {
  const imageTags = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  const page = await browser.newPage();
  await page.setContent(
    `<main style="display:inline-flex;align-items:start;gap:12px;padding:12px;background:#555">${imageTags.join('')}</main>`,
  );
  await page.locator('main').screenshot({ path });
  await page.close();
}
