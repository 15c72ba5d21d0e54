import { randomUUID } from 'node:crypto';
import { fillField, launchApp, pressControl } from '../phone/screens';
import { createSignedInPhone } from '../phone/TestPhone';
import { storeEvent } from './storeEvent';

/** Stores a running event, and opens its page on a new phone. */
export async function openRunningEvent(fields = {}) {
  const phone = await createSignedInPhone();
  const title = `Walk ${randomUUID()}`;
  const eventId = await storeEvent(phone.server, { title, ...fields });
  await launchApp(phone);
  await pressControl('Events', 'tab');
  await pressControl(new RegExp(title));
  return { phone, eventId, title };
}

export async function sendCheckInCode(code: string) {
  await fillField('Event code', code);
  await pressControl('Send code');
}
