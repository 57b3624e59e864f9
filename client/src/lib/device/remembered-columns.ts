import type { ColumnChoice } from '@crew/core/tables/schemas';
import { setPreferences, usePreferences } from './preferences';

const TABLES_KEPT = 30;

/** The same headings can mean one thing in a day sheet and another in a routing. */
type TableKind = 'day-sheet' | 'routing' | 'crew-list' | 'input-list';

/** What was last chosen on this device for a table with these headings. `key` is the table's own. */
export function recallColumns(kind: TableKind, key: string | null | undefined): ColumnChoice[] | undefined {
  return key ? usePreferences.getState().columnChoices?.[`${kind} ${key}`] : undefined;
}

export function rememberColumns(
  kind: TableKind,
  key: string | null | undefined,
  choices: ColumnChoice[],
): void {
  if (!key) return;
  const name = `${kind} ${key}`;
  const others = Object.entries(usePreferences.getState().columnChoices ?? {}).filter(
    ([each]) => each !== name,
  );
  setPreferences({
    columnChoices: { ...Object.fromEntries(others.slice(1 - TABLES_KEPT)), [name]: choices },
  });
}
