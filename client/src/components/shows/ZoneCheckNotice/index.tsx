import { counted } from '@crew/core/counted';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { zoneChecksQuery } from '@/lib/subjects/zone-checks';

/** For production managers: about one show, or without `showId` about all. */
export function ZoneCheckNotice({ showId }: { showId?: string }): ReactElement | null {
  const navigation = useNavigation();
  const { data = [] } = useQuery(zoneChecksQuery);
  const checks = data.filter(({ id }) => !showId || id === showId);
  if (checks.length === 0) return null;
  return (
    <Banner
      icon="globe"
      message={`Time zone rules have changed. Times may be wrong in ${showId ? 'this show' : counted(checks.length, 'show')}`}
      action={{ label: 'Check times', onPress: () => navigation.navigate('ZoneCheck') }}
    />
  );
}
