import { launchChromium } from '../../scripts/launchChromium';
import { findAccessibilityViolations } from '../support/audits/findAccessibilityViolations';

let browser;

/** The container clips the second line of the row, which is in the middle of its text. */
async function listClippedRowViolations(label) {
  const page = await browser.newPage();
  await page.setContent(`
    <html lang="en"><title>Records</title>
    <div style="height: 100px; overflow: hidden">
      <button aria-label="${label}" style="display: flex; margin-top: 75px; line-height: 40px">
        <div><div>Weight</div><div>Morning</div></div>
        <div>Uploaded</div>
      </button>
    </div>
  `);
  return findAccessibilityViolations(page);
}

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(() => browser.close());

it('accepts a clipped row whose label contains its text', async () => {
  expect(await listClippedRowViolations('Weight, Morning, Uploaded')).toEqual([]);
});

it('reports a clipped row whose label lacks its text', async () => {
  expect(await listClippedRowViolations('Edit')).toEqual([
    expect.stringMatching(/^label-content-name-mismatch/),
  ]);
});

it('accepts a button whose text is rendered again with a word joiner during the audit', async () => {
  const page = await browser.newPage();
  await page.setContent(`
    <html lang="ja"><title>Contests</title>
    <button aria-label="対抗戦"></button>
    <script>
      setInterval(() => (document.querySelector('button').textContent = '対\u2060抗\u2060戦'));
    </script>
  `);
  expect(await findAccessibilityViolations(page)).toEqual([]);
});
