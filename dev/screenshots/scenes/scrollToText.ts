import type { PreviewPhone } from '../PreviewPhone';

/** With large text, a screen can be taller than one capture. */
export function scrollToText(phone: PreviewPhone, text: string): Promise<void> {
  return phone.getByText(text).evaluate((element) => element.scrollIntoView());
}
