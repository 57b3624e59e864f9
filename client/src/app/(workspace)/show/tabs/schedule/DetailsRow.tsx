import { blankDetails, isBlank } from '@crew/core/details/day';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ShowTabProps } from '@/app/params';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { DetailsSheet } from '@/components/details/DetailsSheet';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { space, target } from '@/constants/layout';
import { useIsManager } from '@/lib/session';
import { detailsQuery } from '@/lib/subjects/details';

/** Names a day's details in one line, and opens them. Crew have no row where there are none. */
export function DetailsRow({ show }: ShowTabProps): ReactElement {
  const { data: details = [] } = useQuery(detailsQuery(show.id));
  const manager = useIsManager();
  const [open, setOpen] = useState(false);
  const labels = details.filter((detail) => !isBlank(detail)).map(({ label }) => label);
  const blanks = blankDetails(details).length;
  return (
    <>
      {(manager || labels.length > 0) && (
        <Card onPress={() => setOpen(true)} style={styles.row}>
          <Icon name="info" color="actionText" />
          <Label variant="strong">Details</Label>
          <Label variant="meta" numberOfLines={1} style={styles.labels}>
            {labels.join(' · ') || 'Add a hotel, contacts or Wi-Fi'}
          </Label>
          {blanks > 0 && <Badge label={`${blanks} blank`} status="amber" />}
          <Icon name="chevron-right" color="muted" />
        </Card>
      )}
      {open && <DetailsSheet show={show} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: target.normal,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    paddingHorizontal: space.gutter,
  },
  labels: { flex: 1 },
});
