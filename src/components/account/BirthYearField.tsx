import type { TFunction } from 'i18next';
import { useMemo, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getBirthYearBounds, type ProfileInput } from '../../domain/account/profile';
import { getDayStart } from '../../domain/dates';
import { listEraYears } from '../../domain/japaneseEra';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { useValidationMessage } from '../../hooks/ui/useValidationMessage';
import { SelectField } from '../ui/form/SelectField';

const INITIAL_SCROLL_AGE = 65;

function formatBirthYear(t: TFunction, year: number): string {
  const eras = listEraYears(year).map(({ era, eraYear }) =>
    t(eraYear === 1 ? 'profile.firstEraYear' : 'profile.eraYear', {
      era: t(`profile.eras.${era}`),
      eraYear,
    }),
  );
  return t('profile.birthYearWithEra', { year, eras: eras.join(' / ') });
}

export function BirthYearField(): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ProfileInput, 'birthYear'>({ name: 'birthYear' });
  const { min, max } = getBirthYearBounds(getDayStart(useToday()));
  const error = useValidationMessage(fieldState.error, { min, max });
  const options = useMemo(
    () =>
      Array.from({ length: max - min + 1 }, (_, index) => ({
        value: min + index,
        label: formatBirthYear(t, min + index),
      })),
    [min, max, t],
  );

  return (
    <SelectField
      label={t('profile.birthYear')}
      error={error}
      options={options}
      value={field.value}
      onChange={field.onChange}
      initialScrollValue={max - INITIAL_SCROLL_AGE}
    />
  );
}
