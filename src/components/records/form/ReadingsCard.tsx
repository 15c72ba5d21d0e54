import { Fragment, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  calculateAverageBloodPressure,
  formatBloodPressure,
  isVeryHighBloodPressure,
  PRESSURE_FIELDS,
} from '../../../domain/records/bloodPressure';
import { parseBloodPressure } from '../../../domain/records/pressureSchema';
import type { RecordInput } from '../../../domain/records/recordInput';
import { SPACING } from '../../../theme/dimensions';
import { useTheme } from '../../../theme/Theme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Columns } from '../../ui/Columns';
import { HeaderRow } from '../../ui/HeaderRow';
import { Quantity } from '../../ui/Quantity';
import { HighPressureAdvice } from '../HighPressureAdvice';
import { PressureFields } from './PressureFields';

const FIELD_NAMES = [...PRESSURE_FIELDS, 'pulse'] as const;
const READING_NAMES = ['first', 'second'] as const;

const READING_TITLE_STYLES = {
  table: { variant: 'caption', color: 'onSurfaceVariant' },
  stacked: { variant: 'heading', color: 'onSurfaceVariant', style: { paddingTop: SPACING.md } },
} as const;

/** Each field has its own label for screen readers. */
function ColumnHeadings(): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-hidden>
      <Columns>
        {FIELD_NAMES.map((name) => (
          <View key={name} style={styles.heading}>
            <AppText variant="captionStrong" align="center">
              {t(`recordForm.columns.${name}`)}
            </AppText>
          </View>
        ))}
      </Columns>
    </View>
  );
}

/** A new entry takes two readings. Each is stored as a record, so an edit has one. */
export function ReadingsCard({ isNew }: { isNew: boolean }): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const input = useWatch<RecordInput, 'bp'>({ name: 'bp' });
  const readingNames = isNew ? READING_NAMES : READING_NAMES.slice(0, 1);
  const focusOrder = readingNames.flatMap((reading) =>
    FIELD_NAMES.map((name) => `bp.${reading}.${name}`),
  );
  const pressures = readingNames.flatMap((reading) => parseBloodPressure(input[reading]) ?? []);
  const average = pressures.length > 1 ? calculateAverageBloodPressure(pressures) : null;
  const lastPressure = pressures.at(-1);

  return (
    <>
      <Card style={styles.card}>
        {!isLargeText && <ColumnHeadings />}
        {readingNames.map((reading) => (
          <Fragment key={reading}>
            {isNew && (
              <AppText {...READING_TITLE_STYLES[isLargeText ? 'stacked' : 'table']}>
                {t(`recordForm.readings.${reading}`)}
              </AppText>
            )}
            <PressureFields
              path={`bp.${reading}`}
              names={FIELD_NAMES}
              focusOrder={focusOrder}
              labelPrefix={reading === 'second' ? t('recordForm.secondReading') : undefined}
              hasColumnHeadings
              autoFocus={isNew}
            />
          </Fragment>
        ))}
        {average && (
          <View accessible style={styles.average}>
            <HeaderRow>
              <AppText color="onSurfaceVariant">{t('recordForm.average')}</AppText>
              <Quantity value={formatBloodPressure(average)} unit={t('units.mmHg')} />
            </HeaderRow>
          </View>
        )}
      </Card>
      {lastPressure && isVeryHighBloodPressure(lastPressure) && (
        <HighPressureAdvice reading={lastPressure} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingBottom: SPACING.md },
  // A heading may use the gaps beside its column.
  heading: { marginHorizontal: -SPACING.sm },
  average: { paddingTop: SPACING.xs },
});
