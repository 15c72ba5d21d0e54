import { DEMO_RESIDENT_ID } from '../../seed/testLogins';
import type { PreviewPhone } from '../PreviewPhone';
import type { Scene } from '../Scene';

const FIELD_NAMES = ['systolic', 'diastolic', 'pulse'] as const;

async function fillReading(phone: PreviewPhone, values: string[], labelPrefix = ''): Promise<void> {
  for (const [index, name] of FIELD_NAMES.entries()) {
    await phone.fillField(labelPrefix + phone.t(`recordForm.${name}`), values[index] ?? '');
  }
}

export const showRecordsAndCharts: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.signIn(DEMO_RESIDENT_ID);
  await phone.pressControl(t('tabs.Records'), 'tab');
  await capture('records');

  await phone.pressControl(t('recordTrends.open.bp'));
  await capture('chart-pressure');
  await phone.pressControl(t('recordChart.dayCount', { days: 365 }), 'radio');
  await phone.page.getByTestId('TrendPlot').click();
  await capture('chart-pressure-year');
  await phone.pressControl(t('recordTypes.weight'), 'radio');
  await phone.pressControl(t('recordChart.dayCount', { days: 90 }), 'radio');
  await capture('chart-weight');
  await phone.pressControl(t('doctorReport.open'));
  await capture('doctor-report');
};

export const showRecordForms: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.signInAsNewResident();
  await phone.pressControl(t('tabs.Records'), 'tab');
  await capture('records-empty');

  await phone.pressControl(t('records.addFirst'));
  await fillReading(phone, ['96', '184', '68']);
  await capture('record-form-swapped');
  await phone.pressControl(t('recordForm.swap', { value: '184/96' }));

  await phone.pressControl(t('recordTypes.checkup'), 'radio');
  await phone.pressControl(t('checkupKinds.dental'), 'radio');
  await capture('record-form-checkup');
  await phone.pressControl(t('recordForm.clear', { type: t('recordForm.typeNames.checkup') }));
  await phone.pressControl(t('recordTypes.diet'), 'radio');
  await phone.pressControl(t('recordForm.dietChoices.vegetables'), 'checkbox');
  await capture('record-form-diet');

  await phone.pressControl(t('common.save'));
  await phone.waitForText(t('saveOutcome.earned', { points: 4 }));
  await capture('records-advice');

  await phone.pressControl('184/96');
  await capture('record-form-edit');
  await phone.pressControl(t('recordDeletion.open'));
  await capture('record-deletion');
  await phone.pressControl(t('recordDeletion.confirm'));
  await phone.waitForText(t('recordDeletion.undo'));
  await capture('record-deletion-undo');
};

export const showFirstRecords: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.signInAsNewResident({ bloodPressureTarget: { systolic: 125, diastolic: 75 } });
  await phone.updateSimulator({ network: 'offline' });
  await phone.pressControl(t('tabs.Records'), 'tab');
  await phone.pressControl(t('records.addFirst'));
  await phone.pressControl(t('recordTypes.weight'), 'radio');
  await phone.fillField(t('recordForm.weightKg'), '56.3');
  await phone.pressControl(t('recordForm.changeTime'));
  await capture('record-form-weight');

  await phone.pressControl(t('recordTypes.bp'), 'radio');
  await fillReading(phone, ['146', '88', '68']);
  await fillReading(phone, ['142', '86', '67'], `${t('recordForm.secondReading')}, `);
  await phone.pressControl(t('recordForm.tookMedication'), 'checkbox');
  await capture('record-form-readings');
  await phone.pressControl(t('common.save'));
  await phone.waitForText(t('saveOutcome.pendingPoints'));
  await capture('records-pending');

  await phone.pressControl(t('recordTrends.open.weight'));
  await capture('chart-one-weight');
  await phone.pressControl(t('recordTypes.bp'), 'radio');
  await capture('chart-target');
  await phone.pressControl(t('bloodPressureTarget.open.target'));
  await capture('target-form');
  await phone.page
    .getByRole('button', { name: t('common.close') })
    .first()
    .click();

  await phone.pressControl(t('common.back'));
  await phone.page.route(/documents:commit/, (route) =>
    route.fulfill({ status: 403, json: { error: { status: 'PERMISSION_DENIED' } } }),
  );
  await phone.updateSimulator({ network: 'online' });
  await phone.waitForText(t('records.syncStates.failed'));
  await capture('records-failed');
};

export const showEmptyChart: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.signInAsNewResident();
  await phone.pressControl(t('tabs.Records'), 'tab');
  await phone.pressControl(t('records.addFirst'));
  await phone.pressControl(t('recordTypes.diet'), 'radio');
  await phone.pressControl(t('recordForm.dietChoices.vegetables'), 'checkbox');
  await phone.pressControl(t('common.save'));
  await phone.pressControl(t('recordTrends.open.bp'));
  await capture('chart-empty');
  await phone.pressControl(t('doctorReport.open'));
  await capture('doctor-report-empty');
};
