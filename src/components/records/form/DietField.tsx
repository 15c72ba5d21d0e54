import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { POINTS_PER_DIET_ITEM } from '../../../domain/points/pointValues';
import { DIET_ITEMS, type DietItem } from '../../../domain/records/healthRecord';
import type { RecordInput } from '../../../domain/records/recordInput';
import { useRecordFieldError } from '../../../hooks/records/useRecordFieldError';
import { ChoiceRow } from '../../ui/form/ChoiceRow';
import { Field } from '../../ui/form/Field';
import { ListGroup } from '../../ui/ListGroup';

const PATH = 'diet.dietItems';

export function DietField(): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController<RecordInput, typeof PATH>({ name: PATH }).field;

  function toggleItem(toggledItem: DietItem): void {
    const isChecked = (item: DietItem): boolean =>
      item === toggledItem ? !value.includes(item) : value.includes(item);
    onChange(DIET_ITEMS.filter(isChecked));
  }

  return (
    <Field
      label={t('recordForm.dietQuestion')}
      hint={t('recordForm.dietHint', { itemPoints: POINTS_PER_DIET_ITEM })}
      error={useRecordFieldError(PATH)}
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
