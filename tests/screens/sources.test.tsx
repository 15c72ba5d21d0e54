import { expectText, launchApp, pressControl } from '../support/phone/screens';
import { createSignedInPhone } from '../support/phone/TestPhone';
import { uploadRecord } from '../support/records/phoneRecords';
import { launchOnRecords } from '../support/records/recordScreens';
import { BLOOD_PRESSURE } from '../support/records/testRecords';

it('opens the sources of the estimates from Home', async () => {
  await launchApp(await createSignedInPhone());

  await pressControl('See the sources');

  await expectText(/0\.061/);
});

it('opens the source of the blood pressure threshold from Records', async () => {
  const phone = await createSignedInPhone();
  await uploadRecord(phone, BLOOD_PRESSURE);
  await launchOnRecords(phone);
  await expectText('▲High: Guide 135/85 mmHg or above');

  await pressControl('See the sources');

  await expectText('Home blood pressure');
});
