import { counted } from '@crew/core/counted';
import { isUpcoming } from '@crew/core/shows/over';
import type { Show } from '@crew/core/shows/schemas';
import { formatDay } from '@crew/core/time/dates';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { CheckRow } from '@/components/CheckRow';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';

/** What a whole-tour action starts with: a day that has happened is not rewritten unasked. */
export function upcomingIds(shows: Show[]): string[] {
  return shows.filter((show) => isUpcoming(show, Date.now())).map(({ id }) => id);
}

interface Props {
  shows: Show[];
  value: string[];
  onChange: (showIds: string[]) => void;
}

export function ShowChoice({ shows, value, onChange }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const all = value.length === shows.length;
  return (
    <View>
      <Row>
        <Label color="strong" style={styles.count}>
          {value.length} of {counted(shows.length, 'show')}
        </Label>
        <Button
          label={open ? 'Hide shows' : 'Choose shows'}
          variant="secondary"
          onPress={() => setOpen(!open)}
        />
      </Row>
      {open && (
        <CheckRow
          label="Every show"
          value={all}
          onChange={() => onChange(all ? [] : shows.map(({ id }) => id))}
        />
      )}
      {open &&
        shows.map(({ id, date, venueName, city }) => (
          <CheckRow
            key={id}
            label={`${formatDay(date)} · ${venueName}`}
            hint={city ?? undefined}
            value={value.includes(id)}
            onChange={(ticked) => onChange(ticked ? [...value, id] : value.filter((other) => other !== id))}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  count: { flex: 1 },
});
