import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CheckInConfirmation } from '../../components/events/CheckInConfirmation';
import { CheckInScanner } from '../../components/events/CheckInScanner';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { CODE_INPUT_PROPS } from '../../components/ui/form/codeInputProps';
import { FormTextField } from '../../components/ui/form/FormTextField';
import { SegmentedControl } from '../../components/ui/form/SegmentedControl';
import { UnsavedChangesGuard } from '../../components/ui/form/UnsavedChangesGuard';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { CHECK_IN_CODE_LENGTH_BOUNDS, checkInFormSchema } from '../../domain/events/checkInCode';
import { normalizeCode } from '../../domain/input';
import { useAccount } from '../../hooks/account/useAccount';
import { useFailureMessage } from '../../hooks/ui/useFailureMessage';
import { useSchemaForm } from '../../hooks/ui/useSchemaForm';
import type { ScreenProps } from '../../navigation/routes';
import { checkInToEvent } from '../../services/events/checkIns';

const INPUT_METHODS = ['keyboard', 'camera'] as const;
type InputMethod = (typeof INPUT_METHODS)[number];

export function CheckInScreen({ route, navigation }: ScreenProps<'CheckIn'>): ReactNode {
  const { eventId, eventTitle } = route.params;
  const { t } = useTranslation();
  const account = useAccount();
  const [inputMethod, setInputMethod] = useState<InputMethod>('keyboard');
  const form = useSchemaForm(checkInFormSchema, { code: '' });
  const checkIn = useMutation({
    mutationFn: (code: string) => checkInToEvent(account, { eventId, code }),
    onSuccess: () => account.platform.playHaptic('success'),
    onError: () => account.platform.playHaptic('error'),
  });
  const error = useFailureMessage(checkIn.error);
  const typedCode = normalizeCode(useWatch({ control: form.control, name: 'code' }));

  function submitCode(code: string): void {
    if (!checkIn.isPending) checkIn.mutate(code);
  }

  function selectInputMethod(method: InputMethod): void {
    if (checkIn.isError && method !== inputMethod) checkIn.reset();
    setInputMethod(method);
  }

  const header = <StackHeader title={t('checkIn.title')} dismissAction="close" />;
  if (checkIn.isSuccess) {
    const doneButton = <Button label={t('common.done')} onPress={() => navigation.goBack()} />;
    return (
      <Screen header={header} footer={doneButton}>
        <CheckInConfirmation outcome={checkIn.data} eventId={eventId} eventTitle={eventTitle} />
      </Screen>
    );
  }

  const submitForm = (): void => void form.handleSubmit(({ code }) => submitCode(code))();
  const submitButton = (
    <Button label={t('checkIn.submit')} isBusy={checkIn.isPending} onPress={submitForm} />
  );
  return (
    <Screen header={header} footer={inputMethod === 'keyboard' && submitButton}>
      <AppText variant="value">{eventTitle}</AppText>
      <SegmentedControl
        label={t('checkIn.method')}
        options={INPUT_METHODS.map((value) => ({ value, label: t(`checkIn.methods.${value}`) }))}
        value={inputMethod}
        onChange={selectInputMethod}
      />
      {inputMethod === 'camera' ? (
        <CheckInScanner error={error} onSubmit={submitCode} />
      ) : (
        <FormProvider {...form}>
          <FormTextField
            name="code"
            label={t('checkIn.code')}
            hint={t('checkIn.codeHint')}
            error={typedCode === checkIn.variables ? error : undefined}
            bounds={CHECK_IN_CODE_LENGTH_BOUNDS}
            variant="title"
            {...CODE_INPUT_PROPS}
            onSubmitEditing={submitForm}
          />
        </FormProvider>
      )}
      <UnsavedChangesGuard isDirty={form.formState.isDirty} />
    </Screen>
  );
}
