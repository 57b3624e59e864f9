import { queryOptions } from '@tanstack/react-query';
import { fetchAll } from '@/lib/sync/api';
import { declareQuery } from '@/lib/sync/queries/declaration';

/** For production managers. */
export const mailProblemsQuery = queryOptions({
  ...declareQuery(['mail-problems'], { subjects: ['mail-problems', 'members'], version: 1 }),
  queryFn: () => fetchAll('GET /mail-problems'),
});
