import type { Generated } from 'kysely';

export interface TemplateTables {
  templates: {
    id: string;
    orgId: string;
    name: string;
    /** The name without case or accents, which orders the list and is unique in the organisation. */
    sortName: string;
    itemCount: number;
    /** JSON: the items with clock times. */
    rows: string;
    /** JSON: DetailLabel[] */
    detailLabels: Generated<string>;
  };
}
