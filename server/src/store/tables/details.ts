import type { Generated } from 'kysely';

export interface DetailTables {
  details: {
    id: string;
    showId: string;
    label: string;
    text: string;
    audience: 'party' | 'crew' | 'guests';
    sortIndex: number;
    nights: Generated<number>;
  };
}
