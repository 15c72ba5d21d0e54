import { doc, getDoc } from 'firebase/firestore/lite';
import { getFailureReason } from '../../../src/services/backend/failure';
import { dropRequests, network, replyWithError } from '../../support/phone/network';
import { TestPhone } from '../../support/phone/TestPhone';

let backend;

beforeEach(async () => {
  const phone = new TestPhone();
  await phone.startApp();
  ({ backend } = phone.services);
});

function callFunction() {
  return backend.callFunction('getAccount', {}).catch(getFailureReason);
}

function readDocument() {
  return getDoc(doc(backend.firestore, 'tiers/gold')).catch(getFailureReason);
}

describe.each([
  ['a callable', callFunction],
  ['Firestore', readDocument],
])('%s', (_, sendRequest) => {
  it('gives unreachable for a dropped connection', async () => {
    dropRequests(() => true);
    expect(await sendRequest()).toBe('unreachable');
  });

  it.each([
    [429, 'RESOURCE_EXHAUSTED'],
    [500, 'INTERNAL'],
    [503, 'UNAVAILABLE'],
    [504, 'DEADLINE_EXCEEDED'],
  ])('gives server_error for HTTP %d', async (code, status) => {
    replyWithError(() => true, code, status);
    expect(await sendRequest()).toBe('server_error');
  });
});

it.each([429, 500, 502])(
  'gives server_error for a callable’s HTTP %d without JSON',
  async (status) => {
    network.interceptor = async () => new Response('<html></html>', { status });
    expect(await callFunction()).toBe('server_error');
  },
);

it('gives rate_limited for HTTP 429 with details.reason', async () => {
  const error = { status: 'RESOURCE_EXHAUSTED', details: { reason: 'rate_limited' } };
  network.interceptor = async () => Response.json({ error }, { status: 429 });
  expect(await callFunction()).toBe('rate_limited');
});
