import { queryOptions } from '@tanstack/react-query';
import { fetchAll } from '@/lib/api';

/** For production managers. */
export const mailProblemsQuery = queryOptions({
  queryKey: ['mail-problems'],
  queryFn: () => fetchAll('GET /mail-problems'),
});
