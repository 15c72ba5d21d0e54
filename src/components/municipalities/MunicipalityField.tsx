import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ProfileInput } from '../../domain/account/profile';
import { useMunicipalities, useMunicipalityOptions } from '../../hooks/useMunicipalities';
import { SelectField } from '../ui/form/SelectField';
import { QueryView } from '../ui/QueryView';
import { Skeleton } from '../ui/Skeleton';

/** Bound to `municipalityId` in the enclosing `FormProvider`. */
export function MunicipalityField(): ReactNode {
  const { t } = useTranslation();
  const { field } = useController<ProfileInput, 'municipalityId'>({ name: 'municipalityId' });
  const query = useMunicipalities();
  const options = useMunicipalityOptions();
  return (
    <QueryView query={query} skeleton={<Skeleton blocks={['row']} />}>
      {() => (
        <SelectField
          label={t('editProfile.municipality')}
          hint={t('onboarding.municipality.description')}
          options={options}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    </QueryView>
  );
}
