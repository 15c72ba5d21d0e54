import { DEMO_RESIDENT_ID } from '../../seed/testLogins';
import type { Scene } from '../Scene';

export const showRecordsAndCharts: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.signIn(DEMO_RESIDENT_ID);
  await phone.pressControl(t('tabs.Records'), 'tab');
  await capture('records');

  await phone.pressControl(t('recordChart.title'));
  await capture('chart-pressure');
  await phone.pressControl(t('recordChart.dayCount', { days: 365 }), 'radio');
  await phone.page.getByTestId('TrendPlot').click();
  await capture('chart-pressure-year');
  await phone.pressControl(t('recordTypes.weight'), 'radio');
  await phone.pressControl(t('recordChart.dayCount', { days: 90 }), 'radio');
  await capture('chart-weight');
};

export const showRecordForms: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.signInAsNewResident();
  await phone.pressControl(t('tabs.Records'), 'tab');
  await capture('records-empty');

  await phone.pressControl(t('records.addFirst'));
  await phone.pressControl(t('recordTypes.diet'), 'radio');
  await phone.pressControl(t('recordForm.dietChoices.vegetables'), 'checkbox');
  await capture('record-form-diet');
  await phone.pressControl(t('recordTypes.checkup'), 'radio');
  await capture('record-form-checkup');

  await phone.pressControl(t('recordTypes.bp'), 'radio');
  await phone.fillField(t('recordForm.diastolic'), '90');
  await phone.fillField(t('recordForm.systolic'), '80');
  await phone.pressControl(t('common.save'));
  await phone.waitForText(t('recordValidation.systolicNotAboveDiastolic'));
  await capture('record-form-error');

  await phone.fillField(t('recordForm.systolic'), '184');
  await phone.pressControl(t('common.save'));
  await phone.waitForText(t('saveOutcome.earned', { points: 3 }));
  await capture('records-advice');

  await phone.pressControl('184/90');
  await phone.page.getByRole('alert').waitFor({ state: 'hidden' });
  await capture('record-form-edit');
  await phone.pressControl(t('recordDeletion.open'));
  await capture('record-deletion');
  await phone.pressControl(t('recordDeletion.confirm'));
  await phone.waitForText(t('recordDeletion.undo'));
  await capture('record-deletion-undo');
};

export const showFirstWeight: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.signInAsNewResident();
  await phone.updateSimulator({ network: 'offline' });
  await phone.pressControl(t('recordTiles.label', { type: t('recordTypes.weight') }));
  await phone.fillField(t('recordForm.weightKg'), '64.2');
  await capture('record-form-weight');
  await phone.pressControl(t('common.save'));
  await phone.waitForText(t('records.syncStates.pending'));
  await capture('records-pending');

  await phone.pressControl(t('recordChart.title'));
  await capture('chart-one-weight');
  await phone.pressControl(t('recordTypes.bp'), 'radio');
  await capture('chart-empty');

  await phone.pressControl(t('common.back'));
  await phone.page.route(/documents:commit/, (route) =>
    route.fulfill({ status: 403, json: { error: { status: 'PERMISSION_DENIED' } } }),
  );
  await phone.updateSimulator({ network: 'online' });
  await phone.waitForText(t('records.syncStates.failed'));
  await capture('records-failed');
};
