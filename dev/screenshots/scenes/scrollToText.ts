import type { PreviewPhone } from '../PreviewPhone';

/** With large text, a screen can be taller than one capture. */
export function scrollToText({ page }: PreviewPhone, text: string): Promise<void> {
  return page.getByText(text).evaluate((element) => element.scrollIntoView());
}
