import { BLOOD_PRESSURE_TEXT } from './bloodPressureText';
import { renderLayout } from './pageLayout';
import type { PageOptions } from './pageOptions';

const MONITOR_ILLUSTRATION = `
<svg aria-hidden="true" viewBox="0 0 300 130" fill="none" stroke-width="3" stroke-linecap="round" stroke-linejoin="round">
  <path d="M70 88c0 42 52 36 58 6s14-26 24-26" stroke="var(--secondary-text)"/>
  <rect x="28" y="24" width="84" height="64" rx="14" fill="var(--accent-border)" stroke="var(--accent)"/>
  <path d="M70 72 56 58a9 9 0 0 1 14-12 9 9 0 0 1 14 12z" fill="var(--accent)"/>
  <rect x="152" y="8" width="120" height="114" rx="18" fill="var(--surface)" stroke="var(--accent)"/>
  <rect x="166" y="22" width="92" height="58" rx="10" fill="var(--primary-fill)"/>
  <path d="M176 53h18l8-19 14 35 9-23 5 7h18" stroke="var(--primary)"/>
  <rect x="190" y="93" width="44" height="16" rx="8" fill="var(--accent)"/>
</svg>`;

export function renderBloodPressurePage(options: PageOptions): string {
  const text = BLOOD_PRESSURE_TEXT[options.language];
  const steps = text.steps.map(
    ({ action, detail }) => `<li><div><strong>${action}</strong><p>${detail}</p></div></li>`,
  );
  const occasions = text.occasions.map(({ heading, conditions }) => {
    const items = conditions.map((condition) => `<li>${condition}</li>`);
    return `<section><h2>${heading}</h2><ul>${items.join('')}</ul></section>`;
  });

  return renderLayout(
    options,
    text.title,
    `<section class="tinted">
      ${MONITOR_ILLUSTRATION}
      <h1>${text.title}</h1>
      <p>${text.introduction}</p>
    </section>
    <section><h2>${text.stepsHeading}</h2><ol>${steps.join('')}</ol></section>
    ${occasions.join('')}
    <section class="tinted">
      <h2>${text.thresholdHeading}</h2>
      <p class="figure">135/85 <small>${text.thresholdUnit}</small></p>
      <strong>${text.thresholdAdvice}</strong>
    </section>
    <p class="caption">${text.disclaimer}</p>`,
  );
}
