import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../hooks/ui/usePreferences';
import { useServices } from '../../hooks/ui/useServices';
import { useToast } from '../../hooks/ui/useToast';
import { Field } from '../ui/form/Field';
import { SegmentedControl } from '../ui/form/SegmentedControl';

const TEXT_SIZES = [
  { name: 'standard', scale: 1 },
  { name: 'large', scale: 1.2 },
  { name: 'extraLarge', scale: 1.5 },
] as const;

export function TextSizeField({ hint }: { hint?: string }): ReactNode {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const { textScale } = usePreferences();
  const { showError } = useToast();
  return (
    <Field label={t('display.textSize')} hint={hint}>
      <SegmentedControl<number>
        label={t('display.textSize')}
        options={TEXT_SIZES.map(({ name, scale }) => ({
          value: scale,
          label: t(`display.textSizes.${name}`),
        }))}
        value={textScale}
        onChange={(value) => void preferences.update({ textScale: value }).catch(showError)}
      />
    </Field>
  );
}
