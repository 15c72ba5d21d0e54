import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { POINTS_PER_DIET_ITEM, RECORD_POINTS } from '../../../domain/points/pointValues';
import {
  CHECKUP_KINDS,
  DIET_ITEMS,
  type DietItem,
  type RecordType,
} from '../../../domain/records/healthRecord';
import { RECORD_BOUNDS, type RecordInput } from '../../../domain/records/recordSchema';
import { useRecordFieldError } from '../../../hooks/records/useRecordFieldError';
import { ChoiceRow } from '../../ui/form/ChoiceRow';
import { Field } from '../../ui/form/Field';
import { FormTextField } from '../../ui/form/FormTextField';
import { ListGroup } from '../../ui/ListGroup';
import { BloodPressureFields } from './BloodPressureFields';

function DietField(): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController<RecordInput, 'dietItems'>({ name: 'dietItems' }).field;

  function toggleItem(toggledItem: DietItem): void {
    const isChecked = (item: DietItem): boolean =>
      item === toggledItem ? !value.includes(item) : value.includes(item);
    onChange(DIET_ITEMS.filter(isChecked));
  }

  return (
    <Field
      label={t('recordForm.dietQuestion')}
      hint={t('recordForm.dietHint', { itemPoints: POINTS_PER_DIET_ITEM })}
      error={useRecordFieldError('dietItems')}
    >
      <ListGroup>
        {DIET_ITEMS.map((item) => (
          <ChoiceRow
            key={item}
            role="checkbox"
            label={t(`recordForm.dietChoices.${item}`)}
            isChecked={value.includes(item)}
            onPress={() => toggleItem(item)}
          />
        ))}
      </ListGroup>
    </Field>
  );
}

function CheckupField(): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController<RecordInput>({ name: 'checkupKind' }).field;
  return (
    <Field
      label={t('recordForm.checkupQuestion')}
      hint={t('recordForm.checkupHint', { points: RECORD_POINTS.checkup })}
      error={useRecordFieldError('checkupKind')}
    >
      <ListGroup>
        {CHECKUP_KINDS.map((kind) => (
          <ChoiceRow
            key={kind}
            role="radio"
            label={t(`checkupKinds.${kind}`)}
            isChecked={kind === value}
            onPress={() => onChange(kind)}
          />
        ))}
      </ListGroup>
    </Field>
  );
}

interface ValueFieldsProps {
  type: RecordType;
  autoFocus: boolean;
}

export function ValueFields({ type, autoFocus }: ValueFieldsProps): ReactNode {
  const { t } = useTranslation();
  if (type === 'bp') return <BloodPressureFields autoFocus={autoFocus} />;
  if (type === 'diet') return <DietField />;
  if (type === 'checkup') return <CheckupField />;
  return (
    <FormTextField
      name="weightKg"
      label={t('recordForm.weightKg')}
      bounds={RECORD_BOUNDS.weightKg}
      suffix={t('units.kg')}
      variant="title"
      keyboardType="decimal-pad"
      autoFocus={autoFocus}
    />
  );
}
