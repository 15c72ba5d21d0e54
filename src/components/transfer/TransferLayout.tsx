import type { ReactNode } from 'react';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

export interface TransferHeader {
  title: string;
  /** It scrolls with the content, which leaves room for the keyboard. */
  modeControl?: ReactNode;
}

interface TransferLayoutProps {
  header: TransferHeader;
  footer?: ReactNode;
  children: ReactNode;
}

export function TransferLayout({ header, footer, children }: TransferLayoutProps): ReactNode {
  return (
    <Screen header={<StackHeader title={header.title} />} footer={footer}>
      {header.modeControl}
      {children}
    </Screen>
  );
}
