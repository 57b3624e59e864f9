import { newShape } from '@crew/core/plots/geometry';
import { summaryOf } from '@crew/core/plots/names';
import type { StagePlot } from '@crew/core/plots/schemas';
import type { MakeRepeatable } from '@crew/core/repeats';
import { formatDayAndTime } from '@crew/core/time/format';
import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ShowTabProps } from '@/app/params';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { PagedList } from '@/components/PagedList';
import { PlotThumbnail } from '@/components/plots/PlotDrawing/PlotThumbnail';
import { PlotTitleSheet } from '@/components/plots/PlotTitleSheet';
import { space } from '@/constants/layout';
import { useHourCycle } from '@/lib/device/preferences';
import { nonBreaking } from '@/lib/helpers/non-breaking';
import { useIsManager, useMe } from '@/lib/session';
import { createPlot, plotsQuery } from '@/lib/subjects/plots';

const ROW_HEIGHT = 99;

export function PlotsTab({ show }: ShowTabProps): ReactElement {
  const navigation = useNavigation();
  const query = useInfiniteQuery(plotsQuery(show.id));
  const manager = useIsManager();
  const { user } = useMe();
  const contact = [user.displayName, user.phone].filter(Boolean).join(' · ');
  const cycle = useHourCycle();
  const [creating, setCreating] = useState(false);
  const open = (plot: StagePlot): void => navigation.navigate('Plot', { showId: show.id, plotId: plot.id });
  const create = (title: string, repeatable: MakeRepeatable): Promise<void> =>
    createPlot(show.id, repeatable({ title, contact, items: [newShape('stage', [])] })).then(open);

  const hint = manager
    ? 'Draw where the risers, monitors, mics and power go.'
    : 'They appear once a production manager draws them.';
  return (
    <View style={styles.tab}>
      <PagedList
        query={query}
        rowHeight={ROW_HEIGHT}
        empty={<EmptyState icon="grid" title="No plots yet" hint={hint} />}
        renderItem={(plot) => (
          <Card onPress={() => open(plot)} style={styles.card}>
            <PlotThumbnail items={plot.items} />
            <View style={styles.text}>
              <Label variant="card" numberOfLines={2}>
                {plot.title}
              </Label>
              <Label variant="meta">{summaryOf(plot)}</Label>
              <Label variant="meta">
                Saved {nonBreaking(formatDayAndTime(plot.updatedAt, show.timezone, cycle))}
              </Label>
            </View>
            <Icon name="chevron-right" color="muted" />
          </Card>
        )}
      />
      {manager && <Button label="New plot" icon="plus" onPress={() => setCreating(true)} />}
      {creating && (
        <PlotTitleSheet
          heading="New plot"
          submitLabel="Create"
          onSubmit={create}
          onClose={() => setCreating(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, gap: space.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: space.gutter, padding: space.gutter },
  text: { flex: 1, gap: 2 },
});
