import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useScrollIntoView } from '../../../hooks/ui/useScrollIntoView';
import { FieldError } from '../../ui/form/FieldError';

/** The error below a row of fields. It scrolls into view, because the keyboard may cover it. */
export function RowError({ message }: { message: string }): ReactNode {
  const errorRef = useScrollIntoView(true, message);
  return (
    <View ref={errorRef}>
      <FieldError message={message} />
    </View>
  );
}
