import { counted } from '@crew/core/counted';
import { captionOfDay, nameOfDay } from '@crew/core/shows/names';
import { isUpcoming } from '@crew/core/shows/over';
import type { Show } from '@crew/core/shows/schemas';
import { formatDay } from '@crew/core/time/dates';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { CheckRow } from '@/components/CheckRow';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';

/** What a whole-tour action starts with: its shows, since a travel day has other times, and none that has happened. */
export function upcomingIds(shows: Show[]): string[] {
  return shows.filter((show) => show.kind === 'show' && isUpcoming(show, Date.now())).map(({ id }) => id);
}

interface Props {
  shows: Show[];
  value: string[];
  onChange: (showIds: string[]) => void;
}

export function ShowChoice({ shows, value, onChange }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const all = value.length === shows.length;
  const noun = shows.every(({ kind }) => kind === 'show') ? 'show' : 'day';
  return (
    <View>
      <Row>
        <Label color="strong" style={styles.count}>
          {value.length} of {counted(shows.length, noun)}
        </Label>
        <Button
          label={`${open ? 'Hide' : 'Choose'} ${noun}s`}
          variant="secondary"
          onPress={() => setOpen(!open)}
        />
      </Row>
      {open && (
        <CheckRow
          label={`Every ${noun}`}
          value={all}
          onChange={() => onChange(all ? [] : shows.map(({ id }) => id))}
        />
      )}
      {open &&
        shows.map(({ id, date, ...day }) => (
          <CheckRow
            key={id}
            label={`${formatDay(date)} · ${nameOfDay(day)}`}
            hint={captionOfDay(day) || undefined}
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
