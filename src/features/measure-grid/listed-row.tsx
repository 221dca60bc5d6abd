import { createContext, use } from 'react';
import type { ReactElement } from 'react';

import { MeasureRow } from './measure-row';
import type { MeasureRowProps } from './measure-row';

/** Rows take their content from here and not through the list, which an edit or a moved cursor then leaves alone. */
export const RowPropsContext = createContext<(index: number) => MeasureRowProps | undefined>(() => undefined);

function ListedRow({ index }: { index: number }): ReactElement | undefined {
  const props = use(RowPropsContext)(index);
  return props && <MeasureRow {...props} />;
}

export function renderRow({ index }: { index: number }): ReactElement {
  return <ListedRow index={index} />;
}
