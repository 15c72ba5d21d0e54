import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useBlockTouches } from '../../../hooks/ui/useBlockTouches';
import { Button } from '../Button';
import { Dialog } from '../Dialog';

interface UnsavedChangesGuardProps {
  isDirty: boolean;
  /** Omit it when the screen navigates by itself after a save. */
  isSaved?: boolean;
  /** Closes the screen after a save, in place of going back. */
  onSaved?: () => void;
  prompt?: 'unsavedInput' | 'recoveryCode';
}

/** Closes a form's screen once it is saved, and asks before any navigation discards its input. */
export function UnsavedChangesGuard({
  isDirty,
  isSaved = false,
  onSaved,
  prompt = 'unsavedInput',
}: UnsavedChangesGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const blockTouches = useBlockTouches();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty && !isSaved, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });
  const closeScreen = useEffectEvent(() => {
    blockTouches();
    if (onSaved) onSaved();
    else navigation.goBack();
  });
  useEffect(() => {
    if (isSaved) closeScreen();
  }, [isSaved]);
  if (blockedAction === null) return null;

  const closeDialog = (): void => setBlockedAction(null);
  return (
    <Dialog
      title={t(`exitPrompts.${prompt}.title`)}
      message={t(`exitPrompts.${prompt}.message`)}
      onClose={closeDialog}
    >
      <Button label={t(`exitPrompts.${prompt}.keepEditing`)} onPress={closeDialog} />
      <Button
        variant="secondary"
        label={t(`exitPrompts.${prompt}.discard`)}
        onPress={() => {
          closeDialog();
          navigation.dispatch(blockedAction);
        }}
      />
    </Dialog>
  );
}
