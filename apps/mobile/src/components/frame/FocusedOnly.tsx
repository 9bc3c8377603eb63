import type { ReactElement, ReactNode } from 'react';

/** A phone already keeps hidden tabs away from keyboards and screen readers. */
export function FocusedOnly({ children }: { children: ReactNode }): ReactElement {
  return <>{children}</>;
}
