import { addEventListener } from 'expo-linking';
import { incomingLinks } from './incomingLinks';

jest.mock('expo-linking', () => ({ addEventListener: jest.fn() }));

it('passes the url of a url event to the listener', () => {
  const listener = jest.fn();
  incomingLinks.subscribe(listener);
  const [, emitEvent] = addEventListener.mock.lastCall;

  emitEvent({ url: 'sanpoint://join?code=W4RK8N2P' });

  expect(listener).toHaveBeenCalledWith('sanpoint://join?code=W4RK8N2P');
});
