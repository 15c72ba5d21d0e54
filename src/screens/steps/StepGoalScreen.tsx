import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { WeekChartCard } from '../../components/home/WeekChartCard';
import { SourcesLink } from '../../components/menu/SourcesLink';
import { GoalSuggestion } from '../../components/steps/GoalSuggestion';
import { Button } from '../../components/ui/Button';
import { Columns } from '../../components/ui/Columns';
import { FormTextField } from '../../components/ui/form/FormTextField';
import { UnsavedChangesGuard } from '../../components/ui/form/UnsavedChangesGuard';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { parseInteger } from '../../domain/input';
import {
  clampGoal,
  STEP_GOAL_BOUNDS,
  STEP_GOAL_INCREMENT,
  stepGoalSchema,
} from '../../domain/steps/stepGoal';
import { useAccount } from '../../hooks/account/useAccount';
import { useSaveStepGoal } from '../../hooks/steps/useSaveStepGoal';
import { useStepGoal } from '../../hooks/steps/useStepGoal';
import { useSchemaForm } from '../../hooks/ui/useSchemaForm';

export function StepGoalScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const currentGoal = useStepGoal();

  const form = useSchemaForm(stepGoalSchema, { dailyStepGoal: String(currentGoal) });
  const typedGoal = parseInteger(useWatch({ control: form.control, name: 'dailyStepGoal' }));
  const draftGoal = Number.isNaN(typedGoal) ? currentGoal : clampGoal(typedGoal);
  const isTypedGoalValid = typedGoal === draftGoal;
  const save = useSaveStepGoal();
  const submitForm = form.handleSubmit(({ dailyStepGoal }) => save.mutate(dailyStepGoal));

  function setDraftGoal(goal: number): void {
    account.platform.playHaptic('selection');
    const steps = clampGoal(goal);
    form.setValue('dailyStepGoal', String(steps), { shouldDirty: true, shouldValidate: true });
    AccessibilityInfo.announceForAccessibility(t('units.stepCount', { count: steps }));
  }

  return (
    <Screen
      header={<StackHeader title={t('stepGoal.title')} dismissAction="close" />}
      footer={
        <Button
          label={t('common.save')}
          isBusy={save.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <FormProvider {...form}>
        <FormTextField
          name="dailyStepGoal"
          label={t('stepGoal.field')}
          hint={t('stepGoal.hint')}
          bounds={STEP_GOAL_BOUNDS}
          suffix={t('units.steps')}
          variant="title"
          keyboardType="number-pad"
        />
      </FormProvider>
      <Columns>
        <Button
          variant="secondary"
          icon={Minus}
          label={t('stepGoal.decrease')}
          onPress={() => setDraftGoal(draftGoal - STEP_GOAL_INCREMENT)}
        />
        <Button
          variant="secondary"
          icon={Plus}
          label={t('stepGoal.increase')}
          onPress={() => setDraftGoal(draftGoal + STEP_GOAL_INCREMENT)}
        />
      </Columns>
      <GoalSuggestion draftGoal={typedGoal} onSelect={setDraftGoal} />
      <SourcesLink topic="stepGoal" />
      <WeekChartCard draftGoal={isTypedGoalValid ? typedGoal : undefined} />
      <UnsavedChangesGuard isDirty={form.formState.isDirty} isSaved={save.isSuccess} />
    </Screen>
  );
}
