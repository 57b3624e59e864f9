import type { Page } from '@crew/core/paging';
import { CAUSE_NAMES, describeRevision } from '@crew/core/schedule/history';
import type { Revision } from '@crew/core/schedule/schemas';
import type { Show } from '@crew/core/shows/schemas';
import { formatDayAndTime } from '@crew/core/time/format';
import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Label } from '@/components/Label';
import { PagedList } from '@/components/PagedList';
import { Sheet } from '@/components/Sheet';
import { radius, space } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import { useHourCycle } from '@/lib/device/preferences';
import { scheduleHistoryQuery } from '@/lib/subjects/schedule/queries';

function withIds(data: InfiniteData<Page<Revision>>): InfiniteData<Page<Revision & { id: string }>> {
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.map((revision) => ({ ...revision, id: String(revision.revision) })),
  }));
  return { ...data, pages };
}

export function HistorySheet({ show, onClose }: { show: Show; onClose: () => void }): ReactElement {
  const query = useInfiniteQuery({ ...scheduleHistoryQuery(show.id), select: withIds });
  const colors = useColors();
  const cycle = useHourCycle();
  return (
    <Sheet title="History" fill onClose={onClose}>
      <PagedList
        query={query}
        empty={<EmptyState icon="clock" title="No changes yet" hint="Every edit is listed here." />}
        renderItem={(revision) => (
          <View testID="revision" style={[styles.revision, { backgroundColor: colors.inset }]}>
            <Label color="strong">{describeRevision(revision, cycle).join('\n')}</Label>
            <Label variant="meta">
              {[
                revision.authorName,
                formatDayAndTime(revision.createdAt, show.timezone, cycle),
                `${CAUSE_NAMES[revision.cause]}, revision ${revision.revision}`,
              ].join(' · ')}
            </Label>
          </View>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  revision: { gap: space.xs, padding: space.gutter, borderRadius: radius.button },
});
