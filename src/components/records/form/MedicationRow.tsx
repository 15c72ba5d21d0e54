import Pill from 'lucide-react-native/icons/pill';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { RecordInput } from '../../../domain/records/recordInput';
import { useServices } from '../../../hooks/ui/useServices';
import { Icon } from '../../ui/Icon';
import { FormRow } from './FormRow';

export function MedicationRow(): ReactNode {
  const { t } = useTranslation();
  const { platform } = useServices();
  const { field } = useController<RecordInput, 'bp.tookMedication'>({ name: 'bp.tookMedication' });
  const { value: isChecked, onChange } = field;
  const label = t('recordForm.tookMedication');
  return (
    <FormRow
      role="checkbox"
      aria-checked={isChecked}
      icon={Pill}
      label={label}
      text={label}
      onPress={() => {
        platform.playHaptic('selection');
        onChange(!isChecked);
      }}
    >
      <Icon
        icon={isChecked ? SquareCheck : Square}
        color={isChecked ? 'primary' : 'outline'}
        size="lg"
      />
    </FormRow>
  );
}
