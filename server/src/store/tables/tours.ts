export interface TourTables {
  tours: { id: string; orgId: string; name: string; startDate: string; endDate: string };
}
