import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HealthRecord, RecordType } from '../../../domain/records/healthRecord';
import { WEIGHT_BOUNDS } from '../../../domain/records/recordSchema';
import { Card } from '../../ui/Card';
import { FormTextField } from '../../ui/form/FormTextField';
import { ListGroup } from '../../ui/ListGroup';
import { CheckupField } from './CheckupField';
import { DietField } from './DietField';
import { MedicationRow } from './MedicationRow';
import { NoteRow } from './NoteRow';
import { ReadingsCard } from './ReadingsCard';
import { RecordTimeRow } from './RecordTimeRow';

function WeightCard({ isNew }: { isNew: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <FormTextField
        name="weight.weightKg"
        label={t('recordForm.weightKg')}
        bounds={WEIGHT_BOUNDS}
        suffix={t('units.kg')}
        variant="title"
        keyboardType="decimal-pad"
        autoFocus={isNew}
      />
    </Card>
  );
}

const VALUE_FIELDS = {
  bp: ReadingsCard,
  weight: WeightCard,
  diet: DietField,
  checkup: CheckupField,
};

interface TypeFieldsProps {
  type: RecordType;
  /** The record to edit. */
  storedRecord?: HealthRecord;
}

/** The fields of one record type, bound to the enclosing `FormProvider`. */
export function TypeFields({ type, storedRecord }: TypeFieldsProps): ReactNode {
  const ValueFields = VALUE_FIELDS[type];
  return (
    <>
      <ValueFields isNew={storedRecord === undefined} />
      <ListGroup>
        {type === 'bp' && <MedicationRow />}
        {type === 'bp' && <NoteRow />}
        <RecordTimeRow key={type} type={type} storedRecord={storedRecord} />
      </ListGroup>
    </>
  );
}
