import { createContext } from 'react';

/** The key of the item at each index, by which a cell can tell that it has been given to another. */
export const RowKeys = createContext<(index: number) => string | undefined>(() => undefined);
