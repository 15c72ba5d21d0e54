import { createEmulatorContext } from '../../dev/emulators/adminContext';
import { PreviewPhone } from '../../dev/screenshots/PreviewPhone';
import { exportPreview, servePreview } from '../../dev/screenshots/previewServer';
import { SCENE_PROJECT_ID, seedSceneProject } from '../../dev/screenshots/sceneBackend';
import { SCENES } from '../../dev/screenshots/scenes';
import { VARIANTS } from '../../dev/screenshots/variants';
import { DEMO_RESIDENT_ID } from '../../dev/seed/testLogins';
import { getUserRef } from '../../functions/src/firestore/collections';
import { launchChromium } from '../../scripts/launchChromium';
import { toDateKey } from '../../src/domain/dates';
import { findAccessibilityViolations } from '../support/audits/findAccessibilityViolations';
import { waitPastMidnight } from '../support/setup/waitPastMidnight';

const SETUP_TIMEOUT_MS = 600_000;
const [JAPANESE_DARK, ENGLISH_LIGHT] = VARIANTS;

let browser;
let server;
let phone;

/** The scenes expect events and rankings that are relative to today. */
async function replaceOutdatedSeed() {
  const context = createEmulatorContext(SCENE_PROJECT_ID);
  const { createTime } = await getUserRef(context.firestore, DEMO_RESIDENT_ID).get();
  if (createTime && toDateKey(createTime.toMillis()) === toDateKey(context.now)) return;
  await seedSceneProject();
}

beforeAll(async () => {
  await exportPreview();
  server = await servePreview();
  browser = await launchChromium();
}, SETUP_TIMEOUT_MS);

beforeEach(async () => {
  await waitPastMidnight();
  await replaceOutdatedSeed();
}, SETUP_TIMEOUT_MS);

afterEach(() => phone.page.close());

afterAll(async () => {
  await browser.close();
  server.close();
});

it('goes from onboarding to Home and shows the steps of the health store', async () => {
  phone = await PreviewPhone.open(browser, server.url, JAPANESE_DARK);

  await SCENES.showOnboarding(phone, async () => {});

  const stepRing = phone.page.getByRole('button', { name: '今日の歩数' });
  expect(await stepRing.getByText('6,840', { exact: true }).isVisible()).toBe(true);
});

// Consecutive scenes alternate, so that both languages and themes are checked in every feature.
const SCENE_VARIANTS = Object.keys(SCENES).map((sceneName, index) => ({
  sceneName,
  variant: index % 2 === 0 ? JAPANESE_DARK : ENGLISH_LIGHT,
}));

it.each(SCENE_VARIANTS)(
  'axe-core finds no serious violation in $sceneName',
  async ({ sceneName, variant }) => {
    phone = await PreviewPhone.open(browser, server.url, variant);
    const violations = [];

    await SCENES[sceneName](phone, async (screenName) => {
      const screenViolations = await findAccessibilityViolations(phone.page);
      violations.push(...screenViolations.map((violation) => `${screenName}: ${violation}`));
    });

    expect(violations).toEqual([]);
  },
);
