import { screen } from '@testing-library/react-native';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/dates';
import { parseJapanTime } from '../../support/parseJapanTime';
import { createEstablishedPhone } from '../../support/phone/establishedPhone';
import {
  expectButton,
  expectText,
  fillField,
  launchApp,
  pressControl,
  waitForSync,
} from '../../support/phone/screens';
import { readPointEntries } from '../../support/points/readPointEntries';
import { pickTime } from '../../support/records/recordScreens';
import { setServerClock } from '../../support/server/serverClock';

let phone;

/** Starts two days ago, because the security rules compare `recordedAt` with the real time. */
async function fillReadingAt(japanTimeOfDay, utcOffsetMinutes = 540) {
  phone = await createEstablishedPhone();
  phone.clock.setTime(parseJapanTime(`${phone.getDate(-2)}T${japanTimeOfDay}`));
  phone.clock.utcOffsetMinutes = utcOffsetMinutes;
  setServerClock(phone.clock);
  await launchApp(phone);
  await waitForSync();
  await pressControl(/^Log: Blood pressure/);
  await fillField('Systolic (upper)', '128');
  await fillField('Diastolic (lower)', '82');
}

it('dates an entry 7:00 when the form was filled at 21:00 and saved at 7:00', async () => {
  await fillReadingAt('21:00');
  phone.clock.setTime(parseJapanTime(`${phone.getDate(1)}T07:00`));
  phone.lifecycle.enterForeground();
  await expectText('Today 7:00 (Morning)');

  await pressControl('Save');

  await expectButton(/^Morning pressure, 128\/82, 7:00,/);
});

it('lists a reading at 7:00 in Honolulu as a morning reading', async () => {
  await fillReadingAt('02:00', -600);
  await expectText('Today 7:00 (Morning)');

  await pressControl('Save');

  await expectButton('Morning pressure, 128/82, 7:00, Uploaded, +3 pt');
});

it('lists a reading at 0:30 under the previous evening, with its points', async () => {
  await fillReadingAt('00:30');

  await pressControl('Save');

  await expectButton('Evening pressure, 128/82, 0:30, Uploaded, +3 pt');
  await expectText('Yesterday');
});

it('presets 7:00 for a morning reading that is added in the evening', async () => {
  await fillReadingAt('21:00');
  await pressControl('Save');

  await pressControl('Morning pressure, Add');

  await expectButton('Time, 7:00');
});

it('offers no evening reading at 7:00, when it would be stored as a morning one', async () => {
  await fillReadingAt('07:00');

  await pressControl('Save');

  await expectText('From 18:00');
  expect(screen.queryByLabelText('Evening pressure, Add')).toBeNull();
});

describe('with the time row expanded at 7:00', () => {
  beforeEach(async () => {
    await fillReadingAt('07:00');
    await pressControl(/^Change the date or time/);
  });

  it('keeps 21:30 when the date picker passes through today', async () => {
    const lastNight = parseJapanTime(`${phone.getDate(-1)}T21:30`);
    await pickTime('Date', lastNight);

    await pickTime('Date', lastNight + DAY_MS);

    await expectText('Today 21:30 (Evening)');
  });

  it('earns for the date that was picked', async () => {
    await pickTime('Date', phone.clock.getTime() - 3 * DAY_MS);

    await pressControl('Save');

    await expectText('Saved. +3 pt');
    expect(await readPointEntries(phone.server)).toMatchObject([{ date: phone.getDate(-3) }]);
  });

  it('refuses a time in the future', async () => {
    await pickTime('Time', phone.clock.getTime() + MINUTE_MS);

    await pressControl('Save');

    await expectText('The date and time cannot be in the future');
  });
});
