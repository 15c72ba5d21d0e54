import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { WORD_JOINER } from '../../../src/i18n/bindPhrases';

const LABEL_RULE_ID = 'label-content-name-mismatch';

/** The rule skips text that a scroll view clips, so it can misjudge a row at the edge of a list. */
function passesLabelRuleInFullView(page: Page, selector: string): Promise<boolean> {
  return page.locator(selector).evaluate(async (element, runOnly) => {
    element.scrollIntoView({ block: 'nearest' });
    return (await window.axe.run(element, { runOnly })).violations.length === 0;
  }, LABEL_RULE_ID);
}

/** Runs in the browser. axe-core counts an invisible character as part of a control's visible text. */
function suppressCharacter(character: string) {
  function removeCharacter() {
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const text = walker.currentNode.nodeValue;
      if (text.includes(character)) walker.currentNode.nodeValue = text.replaceAll(character, '');
    }
  }
  removeCharacter();
  // A reply can render more text before or during the audit.
  const options = { characterData: true, childList: true, subtree: true };
  new MutationObserver(removeCharacter).observe(document.body, options);
}

/** Returns the serious and critical axe-core violations on the page, one line per element. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  if (await page.evaluate(() => window.axe === undefined)) {
    await page.evaluate(axe.source);
    await page.evaluate(suppressCharacter, WORD_JOINER);
  }
  const violations = await page.evaluate<axe.Result[]>(
    `axe.run({ iframes: false, resultTypes: ['violations'] }).then((result) => result.violations)`,
  );
  const lines: string[] = [];
  for (const { id, impact, nodes } of violations) {
    if (impact !== 'serious' && impact !== 'critical') continue;
    for (const { target, html, failureSummary } of nodes) {
      if (id === LABEL_RULE_ID && (await passesLabelRuleInFullView(page, target.join()))) continue;
      lines.push(`${id}: ${html} ${failureSummary}`);
    }
  }
  return lines;
}
