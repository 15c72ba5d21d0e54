import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HOUR_MS } from '../../../src/domain/dates';
import { clearEventsAndNotices } from '../../support/events/eventPhone';
import { openRunningEvent, sendCheckInCode } from '../../support/events/eventScreens';
import { dropReplies, isCallTo, network, waitForIdleNetwork } from '../../support/phone/network';
import { expectText, fillField, launchApp, pressControl } from '../../support/phone/screens';

async function openCheckIn(fields = {}) {
  const result = await openRunningEvent(fields);
  await pressControl('Check in');
  return result;
}

async function scanText(text) {
  await pressControl('Scan QR code', 'radio');
  fireEvent(await screen.findByTestId('QrScanner'), 'scan', text);
}

async function returnToHome() {
  await pressControl('Done');
  await pressControl('Back');
  await pressControl('Home', 'tab');
}

beforeEach(clearEventsAndNotices);

describe('a typed code', () => {
  it('updates the balance and today’s points on Home', async () => {
    await openCheckIn();
    await sendCheckInCode('ｗａｌｋ 25');
    await returnToHome();
    expect(await screen.findByLabelText('Points balance 20 pt')).toBeVisible();
    expect(screen.getByLabelText(/^Today’s points.* 20 /)).toBeVisible();
  });

  it.each([
    ['RUN99', /^That code is not right/],
    [' - ', 'Fill this in'],
    ['A'.repeat(65), 'Use 1 to 64 characters'],
  ])('of %j shows %s', async (code, message) => {
    await openCheckIn();
    await sendCheckInCode(code);
    await expectText(message);
  });

  it('stays in the field when the phone is offline', async () => {
    await openCheckIn();
    network.setConnected(false);
    await sendCheckInCode('WALK25');
    await expectText(/^Could not connect/);
    expect(screen.getByLabelText('Event code')).toHaveDisplayValue('WALK25');
  });

  it('clears the error of a wrong code when the text changes', async () => {
    await openCheckIn();
    await sendCheckInCode('RUN99');
    await expectText(/^That code is not right/);
    await fillField('Event code', 'W');
    expect(screen.queryByText(/^That code is not right/)).toBeNull();
  });

  it('shows the earned points when it is sent a second time', async () => {
    await openCheckIn();
    await sendCheckInCode('WALK25');
    await pressControl('Done');
    await pressControl('Enter the code again');
    await sendCheckInCode('WALK25');
    await expectText('+20 pt');
  });

  it('updates the balance although the reply is lost', async () => {
    await openCheckIn();
    dropReplies(isCallTo('checkIn'));

    await sendCheckInCode('WALK25');
    await returnToHome();

    expect(await screen.findByLabelText('Points balance 20 pt')).toBeVisible();
  });
});

describe('the checked-in state', () => {
  it('shows for an event worth 0 points', async () => {
    await openCheckIn({ points: 0 });
    await sendCheckInCode('WALK25');
    await pressControl('Done');
    await expectText('Checked in');
  });

  it('stops offering code entry when the event ends', async () => {
    const { phone } = await openCheckIn();
    await sendCheckInCode('WALK25');
    await pressControl('Done');
    await screen.findByText('Enter the code again');
    await waitForIdleNetwork();

    phone.clock.advanceTime(2 * HOUR_MS);

    await waitFor(() => expect(screen.queryByText('Enter the code again')).toBeNull());
  });

  it.each([20, 0])('is restored after a reinstall for an event worth %i points', async (points) => {
    const { phone } = await openCheckIn({ points });
    await sendCheckInCode('WALK25');
    await pressControl('Done');
    await phone.killApp();
    phone.plainStorage.items.clear();

    await launchApp(phone);
    await pressControl('Events', 'tab');

    await expectText('Checked in');
  });
});

describe('the scanner', () => {
  it('checks in with a QR code that holds the code', async () => {
    await openCheckIn();
    await scanText('WALK25\n');
    await expectText('You are checked in');
  });

  it('scans again after a wrong code', async () => {
    await openCheckIn();
    await scanText('RUN99');
    await pressControl('Scan again');
    await scanText('WALK25');
    await expectText('You are checked in');
  });

  it('does not send text that is too long to be a code', async () => {
    await openCheckIn();
    await scanText('A'.repeat(2000));
    await expectText('That QR code is not a check-in code.');
    expect(network.requests.filter(isCallTo('checkIn'))).toEqual([]);
  });

  it('links to the settings when the camera permission is refused', async () => {
    const { phone } = await openCheckIn();
    await pressControl('Scan QR code', 'radio');
    fireEvent(await screen.findByTestId('QrScanner'), 'permissionDenied');
    await pressControl('Open settings');
    expect(phone.links.openAppSettings).toHaveBeenCalledTimes(1);
  });
});
