import { describeAudience } from '@crew/core/schedule/audience';
import type { Addressees } from '@crew/core/talkback/checks';
import { useQuery } from '@tanstack/react-query';
import { threadPeopleQuery } from '@/lib/subjects/talkback/queries';
import { useThreadTools } from './context';

/** "Audio and Sam Reyes", or undefined for everyone. */
export function useAddresseeNames(to: Addressees | undefined): string | undefined {
  const query = threadPeopleQuery(useThreadTools().description);
  const { data: people = [] } = useQuery({ ...query, subscribed: to !== undefined });
  return to && describeAudience(to, people);
}
