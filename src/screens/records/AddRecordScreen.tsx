import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordForm } from '../../components/records/form/RecordForm';
import { RecordTypePicker } from '../../components/records/form/RecordTypePicker';
import { StackHeader } from '../../components/ui/StackHeader';
import type { ScreenProps } from '../../navigation/routes';

export function AddRecordScreen({ route, navigation }: ScreenProps<'AddRecord'>): ReactNode {
  const { t } = useTranslation();
  const { type } = route.params;
  return (
    <RecordForm
      type={type}
      header={<StackHeader title={t('recordForm.addTitle')} dismissAction="close" />}
    >
      <RecordTypePicker value={type} onChange={(value) => navigation.setParams({ type: value })} />
    </RecordForm>
  );
}
