import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextSizeField } from '../../components/menu/TextSizeField';
import { Field } from '../../components/ui/form/Field';
import { SegmentedControl } from '../../components/ui/form/SegmentedControl';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { LANGUAGES } from '../../domain/language';
import { usePreferences } from '../../hooks/ui/usePreferences';
import { useServices } from '../../hooks/ui/useServices';
import { useToast } from '../../hooks/ui/useToast';
import { THEME_PREFERENCES, type DisplayPreferences } from '../../services/displayPreferences';

export function DisplayScreen(): ReactNode {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const { theme, language } = usePreferences();
  const { showError } = useToast();

  function updatePreferences(changes: Partial<DisplayPreferences>): void {
    preferences.update(changes).catch(showError);
  }

  return (
    <Screen header={<StackHeader title={t('display.title')} />}>
      <Field label={t('display.theme')} hint={t('display.themeHint')}>
        <SegmentedControl
          label={t('display.theme')}
          options={THEME_PREFERENCES.map((value) => ({
            value,
            label: t(`display.themes.${value}`),
          }))}
          value={theme}
          onChange={(value) => updatePreferences({ theme: value })}
        />
      </Field>
      <TextSizeField hint={t('display.textSizeHint')} />
      <Field label={t('display.language')}>
        <SegmentedControl
          label={t('display.language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`display.languages.${value}`) }))}
          value={language}
          onChange={(value) => updatePreferences({ language: value })}
        />
      </Field>
    </Screen>
  );
}
