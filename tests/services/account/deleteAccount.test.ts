import { SECOND_MS } from '../../../src/domain/dates';
import { isCallTo, network } from '../../support/phone/network';
import { createSignedInPhone } from '../../support/phone/TestPhone';

it.each([
  [true, 'revoked'],
  [false, 'signedIn'],
])(
  'after a deletion times out with isDelivered %s, the session is %s',
  async (isDelivered, expected) => {
    const phone = await createSignedInPhone();
    const { session } = phone.services;
    network.interceptor = async (request, send) => {
      if (!isCallTo('deleteAccount')(request)) return send();
      if (isDelivered) await send();
      phone.clock.advanceTime(15 * SECOND_MS);
      return new Promise(() => {});
    };

    await Promise.allSettled([session.deleteAccount(phone.account)]);

    expect(session.store.getState().status).toBe(expected);
  },
);
