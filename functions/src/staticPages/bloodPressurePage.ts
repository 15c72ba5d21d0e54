import { BLOOD_PRESSURE_TEXT } from './bloodPressureText';
import { renderLayout } from './pageLayout';
import type { PageOptions } from './pageOptions';

const MONITOR_ILLUSTRATION = `
<svg aria-hidden="true" viewBox="0 0 360 140" stroke-linecap="round" stroke-linejoin="round">
  <rect width="360" height="140" fill="#7d2447"/>
  <circle cx="180" cy="76" r="62" fill="#9b2f59"/>
  <rect y="116" width="360" height="24" fill="#ff9db6"/>
  <path d="M14 64h34l8-18 12 38 10-28 6 8h22M262 50h26l7-13 10 26 7-13h34" fill="none" stroke="#c9527e" stroke-width="4"/>
  <path d="M218 104c22 0 14-16 36-14" fill="none" stroke="#12303f" stroke-width="4"/>
  <rect x="250" y="76" width="54" height="44" rx="12" fill="#17457a"/>
  <rect x="250" y="90" width="54" height="9" fill="#4dabf7"/>
  <rect x="140" y="34" width="80" height="88" rx="14" fill="#fff"/>
  <rect x="150" y="44" width="60" height="46" rx="7" fill="#12303f"/>
  <path d="M180 82c-26-16-14-36 0-24 14-12 26 8 0 24" fill="#ff7a9c"/>
  <rect x="163" y="99" width="34" height="13" rx="6.5" fill="#3ecf8e"/>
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
    `<header class="introduction">
      ${MONITOR_ILLUSTRATION}
      <h1>${text.title}</h1>
      <p>${text.introduction}</p>
    </header>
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
