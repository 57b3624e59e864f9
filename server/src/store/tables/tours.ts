import type { TourDayKind } from '@crew/core/tours/schemas';

export interface TourTables {
  tours: { id: string; orgId: string; name: string; startDate: string; endDate: string };
  tourDays: {
    id: string;
    orgId: string;
    tourId: string;
    kind: TourDayKind;
    date: string;
    city: string | null;
    note: string | null;
  };
}
