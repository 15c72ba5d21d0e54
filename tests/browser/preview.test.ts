import { PROJECT_ID } from '../../dev/emulators/addresses';
import { createEmulatorContext } from '../../dev/emulators/adminContext';
import { clearProject } from '../../dev/emulators/projects';
import { PreviewPhone } from '../../dev/screenshots/PreviewPhone';
import { exportPreview, servePreview } from '../../dev/screenshots/previewServer';
import { SCENES } from '../../dev/screenshots/scenes';
import { VARIANTS } from '../../dev/screenshots/variants';
import { seedPrefecture } from '../../dev/seed/seedPrefecture';
import { DEMO_RESIDENT_ID } from '../../dev/seed/testLogins';
import { getUserRef } from '../../functions/src/firestore/collections';
import { launchChromium } from '../../scripts/launchChromium';
import { toDateKey } from '../../src/domain/dates';
import { avoidMidnight } from '../support/avoidMidnight';
import { findAccessibilityViolations } from '../support/findAccessibilityViolations';

const SETUP_TIMEOUT_MS = 600_000;
const [JAPANESE_DARK, ENGLISH_LIGHT] = VARIANTS;

let browser;
let server;
let phone;

/** The scenes expect events and rankings that are relative to today. */
async function replaceOutdatedSeed() {
  const context = createEmulatorContext();
  const { createTime } = await getUserRef(context.firestore, DEMO_RESIDENT_ID).get();
  if (createTime && toDateKey(createTime.toMillis()) === toDateKey(context.now)) return;
  await clearProject(PROJECT_ID);
  await seedPrefecture(context);
}

beforeAll(async () => {
  await exportPreview();
  server = await servePreview();
  browser = await launchChromium();
}, SETUP_TIMEOUT_MS);

beforeEach(async () => {
  await avoidMidnight();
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

describe.each([JAPANESE_DARK, ENGLISH_LIGHT])('axe-core, $language, $theme theme', (variant) => {
  it.each(Object.keys(SCENES))('finds no serious violation in %s', async (sceneName) => {
    phone = await PreviewPhone.open(browser, server.url, variant);
    const violations = [];

    await SCENES[sceneName](phone, async (screenName) => {
      const screenViolations = await findAccessibilityViolations(phone.page);
      violations.push(...screenViolations.map((violation) => `${screenName}: ${violation}`));
    });

    expect(violations).toEqual([]);
  });
});
