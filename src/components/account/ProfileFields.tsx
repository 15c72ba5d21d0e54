import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  HEIGHT_CM_BOUNDS,
  NICKNAME_LENGTH_BOUNDS,
  SEXES,
  type ProfileInput,
} from '../../domain/account/profile';
import { countCodePoints } from '../../domain/input';
import { useValidationMessage } from '../../hooks/ui/useValidationMessage';
import { Field } from '../ui/form/Field';
import { FormTextField } from '../ui/form/FormTextField';
import { SegmentedControl } from '../ui/form/SegmentedControl';
import { BirthYearField } from './BirthYearField';

/** Nickname, birth year, sex and height, bound to the enclosing `FormProvider`. */
export function ProfileFields(): ReactNode {
  const { t } = useTranslation();
  const nickname = useWatch<ProfileInput, 'nickname'>({ name: 'nickname' });
  const sex = useController<ProfileInput, 'sex'>({ name: 'sex' });
  const sexError = useValidationMessage(sex.fieldState.error);

  return (
    <>
      <FormTextField
        name="nickname"
        label={t('profile.nickname')}
        hint={t('profile.nicknameHint')}
        bounds={NICKNAME_LENGTH_BOUNDS}
        suffix={`${countCodePoints(nickname.trim())} / ${NICKNAME_LENGTH_BOUNDS.max}`}
      />
      <BirthYearField />
      <Field label={t('profile.sex')} hint={t('profile.demographicsHint')} error={sexError}>
        <SegmentedControl
          label={t('profile.sex')}
          options={SEXES.map((value) => ({ value, label: t(`profile.sexes.${value}`) }))}
          value={sex.field.value}
          onChange={sex.field.onChange}
        />
      </Field>
      <FormTextField
        name="heightCm"
        label={t('profile.height')}
        hint={t('profile.heightHint')}
        bounds={HEIGHT_CM_BOUNDS}
        suffix={t('units.cm')}
        keyboardType="decimal-pad"
      />
    </>
  );
}
