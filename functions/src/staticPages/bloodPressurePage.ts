import { getEventPictureSvg } from '../../../src/theme/eventPictures';
import { BLOOD_PRESSURE_TEXT } from './bloodPressureText';
import { renderLayout } from './pageLayout';
import type { PageOptions } from './pageOptions';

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
      <div aria-hidden="true">${getEventPictureSvg('checkup')}</div>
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
