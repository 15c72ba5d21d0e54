import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import { launchChromium } from '../../scripts/launchChromium';
import { startEmulators } from '../emulators/startEmulators';
import { runScript } from '../scripts/processes';
import { captureScreen } from './captureScreen';
import { listSplitWords } from './listSplitWords';
import { PreviewPhone } from './PreviewPhone';
import { exportPreview, servePreview } from './previewServer';
import type { Scene } from './Scene';
import { seedSceneProject } from './sceneBackend';
import { SCENES } from './scenes';
import { getVariantName, VARIANTS, type Variant } from './variants';
import { writeContactSheet } from './writeContactSheet';

const OUTPUT_DIRECTORY = 'screenshots';

/** Returns the captured images by name. */
async function captureScene(phone: PreviewPhone, scene: Scene): Promise<Map<string, Buffer>> {
  const directory = `${OUTPUT_DIRECTORY}/${getVariantName(phone.variant)}`;
  const images = new Map<string, Buffer>();
  try {
    await scene(phone, async (name) => {
      images.set(name, await captureScreen(phone, `${directory}/${name}.png`));
      for (const word of await listSplitWords(phone)) {
        console.warn(`${directory}/${name}.png splits a word: ${word}`);
      }
    });
    return images;
  } catch (cause) {
    await captureScreen(phone, `${directory}/failure.png`);
    throw new Error(`${scene.name} failed; see ${directory}/failure.png`, { cause });
  } finally {
    await phone.page.close();
  }
}

async function writeScene(
  browser: Browser,
  url: string,
  scene: Scene,
  variants: Variant[],
): Promise<void> {
  // Serial, because concurrent syncs abort each other's writes in the Firestore emulator.
  const imagesByVariant: Map<string, Buffer>[] = [];
  for (const variant of variants) {
    imagesByVariant.push(await captureScene(await PreviewPhone.open(browser, url, variant), scene));
  }
  for (const name of imagesByVariant[0]?.keys() ?? []) {
    const path = `${OUTPUT_DIRECTORY}/${name}.png`;
    await writeContactSheet(
      browser,
      imagesByVariant.flatMap((images) => images.get(name) ?? []),
      path,
    );
    console.log(path);
  }
}

runScript(async () => {
  const { values, positionals } = parseArgs({
    options: { 'reuse-backend': { type: 'boolean' }, variant: { type: 'string', default: '' } },
    allowPositionals: true,
  });
  const sceneNamePattern = new RegExp(positionals.join('|'), 'i');
  const variants = VARIANTS.filter((variant) => getVariantName(variant).match(values.variant));
  await Promise.all([exportPreview(), values['reuse-backend'] ? null : startEmulators()]);
  await seedSceneProject();

  const { url } = await servePreview();
  const browser = await launchChromium();
  for (const [name, scene] of Object.entries(SCENES)) {
    if (sceneNamePattern.test(name)) await writeScene(browser, url, scene, variants);
  }
  await browser.close();
});
