import { formatOwnStart } from '@crew/core/schedule/journeys';
import { nameOfDay } from '@crew/core/shows/names';
import { describeRetiedCalls, type Removal } from '@crew/core/schedule-files/removals';
import { describeImport } from '@crew/core/schedule-files/summary';
import type { Show } from '@crew/core/shows/schemas';
import type { TemplatePreview as Preview } from '@crew/core/templates/schemas';
import { formatDay } from '@crew/core/time/dates';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { RecyclingList } from '@/components/RecyclingList';
import { Row } from '@/components/Row';
import { space } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import { useHourCycle } from '@/lib/device/preferences';

type Line = { show: Show } & ({ preview: Preview } | { removal: Removal });

/** Each show with what a template does to it, and under it each item that goes. */
export function TemplatePreview({ previews, shows }: { previews: Preview[]; shows: Show[] }): ReactElement {
  const colors = useColors();
  const cycle = useHourCycle();
  const lines = previews.flatMap((preview): Line[] => {
    const show = shows.find(({ id }) => id === preview.showId);
    return show ? [{ show, preview }, ...preview.removals.map((removal) => ({ show, removal }))] : [];
  });

  function renderLine({ show, ...line }: Line, index: number): ReactElement {
    if ('preview' in line) {
      return (
        <View style={[styles.show, index > 0 && [styles.ruled, { borderColor: colors.line }]]}>
          <Label variant="strong">{`${formatDay(show.date)} · ${nameOfDay(show)}`}</Label>
          <Label variant="meta">{describeImport(line.preview, 'planned')}</Label>
        </View>
      );
    }
    const { label } = line.removal;
    return (
      <Row style={styles.removal}>
        <Icon name="trash-2" size={16} color="danger" />
        <View style={styles.words}>
          <Label color="strong">{`Remove ${label}, ${formatOwnStart(line.removal, show, cycle)}`}</Label>
          {describeRetiedCalls(line.removal, show, cycle).map((calls) => (
            <Label key={calls} variant="meta" color="warning" bold>
              {calls}
            </Label>
          ))}
        </View>
      </Row>
    );
  }

  return (
    <RecyclingList
      data={lines}
      tabIndex={0}
      getItemType={(line) => ('preview' in line ? 'show' : 'removal')}
      renderItem={({ item, index }) => renderLine(item, index)}
    />
  );
}

const styles = StyleSheet.create({
  show: { paddingBottom: space.sm },
  ruled: { borderTopWidth: 1, marginTop: space.xs, paddingTop: space.gutter },
  removal: { paddingBottom: space.sm },
  words: { flex: 1 },
});
