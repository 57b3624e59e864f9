import type { ReactElement } from 'react';
import { WithCode, type WithCodeProps } from '@/components/WithCode';
import type * as extras from './extras';
import { extrasCode } from './extras-code';

/** Draws one of the extras inside a screen that everyone has. */
export function Extra(props: Omit<WithCodeProps<typeof extras>, 'code'>): ReactElement {
  return <WithCode code={extrasCode} {...props} />;
}
