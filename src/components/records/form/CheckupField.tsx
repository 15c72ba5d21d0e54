import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DAILY_POINT_CAP, RECORD_POINTS } from '../../../domain/points/pointValues';
import { CHECKUP_KINDS } from '../../../domain/records/healthRecord';
import type { RecordInput } from '../../../domain/records/recordInput';
import { useRecordFieldError } from '../../../hooks/records/useRecordFieldError';
import { ChoiceRow } from '../../ui/form/ChoiceRow';
import { Field } from '../../ui/form/Field';
import { ListGroup } from '../../ui/ListGroup';

const PATH = 'checkup.checkupKind';

export function CheckupField({ isNew }: { isNew: boolean }): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController<RecordInput, typeof PATH>({ name: PATH }).field;
  const hints = [t('recordForm.checkupHint', { points: RECORD_POINTS.checkup })];
  if (isNew) hints.push(t('recordForm.checkupCapHint', { cap: DAILY_POINT_CAP }));
  return (
    <Field
      label={t('recordForm.checkupQuestion')}
      hint={hints.join('\n')}
      error={useRecordFieldError(PATH)}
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
