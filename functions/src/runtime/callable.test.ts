import { object } from 'yup';
import { definePublicCallable } from './callable';

const callable = definePublicCallable(object(), async () => ({}));

it.each([
  ['50,000 nested arrays', JSON.parse('['.repeat(50_000) + ']'.repeat(50_000))],
  ['an unknown @type', { '@type': 'unknown' }],
])('answers %s with HTTP 400 before the SDK decodes it', async (_, value) => {
  const response = { status: jest.fn().mockReturnThis(), json: jest.fn() };

  await callable({ body: { data: { value } } }, response);

  expect(response.status).toHaveBeenCalledWith(400);
  expect(response.json.mock.calls[0][0].error.details).toEqual({ reason: 'invalid_argument' });
});

it('declares a callable endpoint with maxInstances', () => {
  expect(callable.__endpoint).toMatchObject({ callableTrigger: {}, maxInstances: 10 });
});
