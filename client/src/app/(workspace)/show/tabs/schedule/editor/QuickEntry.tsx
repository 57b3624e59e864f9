import { pendingAdd } from '@crew/core/schedule/pending';
import { itemInput, type ScheduleItem } from '@crew/core/schedule/schemas';
import type { Show } from '@crew/core/shows/schemas';
import { resolveClockTime, type ClockTime } from '@crew/core/time/clock';
import { DAY_MINUTES } from '@crew/core/time/dates';
import { formatMarkedClock } from '@crew/core/time/format';
import { zoneLabel } from '@crew/core/time/zones';
import { typedSpan } from '@crew/core/typed-time/field';
import { readQuickEntry } from '@crew/core/typed-time/line';
import { switchDay, type ClockSpan } from '@crew/core/typed-time/readings';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Banner } from '@/components/Banner';
import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { Input } from '@/components/Input';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { DaySwitch } from '@/components/TimeField/DaySwitch';
import { TimeChoices } from '@/components/TimeField/TimeChoices';
import { radius, space } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import { useHourCycle } from '@/lib/device/preferences';
import { newId } from '@/lib/helpers/ids';
import { messageOf } from '@/lib/helpers/overlays';
import { myself, queueEdit } from '@/lib/subjects/schedule/queue';
import { useDraft } from '@/lib/subjects/talkback/drafts';
import type { ItemValues } from './item-form';

interface Props {
  show: Show;
  /** The stage that the list is showing, which a line without one of its own takes. */
  stage: string | null;
  /** The start of the list's last item. */
  after: ClockTime | null;
  onAdded: (item: Pick<ScheduleItem, 'id'>) => void;
  /** For a time that a clock change skips or repeats. */
  onUnsettled: (draft: Partial<ItemValues>) => void;
  /** Sits at the end of the input's row. */
  children: ReactNode;
}

/** "8p-8:45 Support", Enter, and straight on to the next line while that one saves. */
export function QuickEntry(props: Props): ReactElement {
  const { show, after, onAdded, onUnsettled, children } = props;
  const colors = useColors();
  const cycle = useHourCycle();
  const box = useRef<TextInput>(null);
  const [text, setText] = useDraft(`quick-entry/${show.id}`);
  const [problem, setProblem] = useState<string>();
  const [otherDay, setOtherDay] = useState(false);
  const asTyped = text.trim() ? readQuickEntry(text, { after, cycle, day: show }) : undefined;
  const reading = asTyped?.kind === 'read' && otherDay ? { ...asTyped, ...switchDay(asTyped) } : asTyped;

  function type(typed: string): void {
    setText(typed);
    setProblem(undefined);
    if (typed === '') setOtherDay(false);
  }

  function toggleDay(): void {
    setOtherDay(!otherDay);
    box.current?.focus();
  }

  function add(span: ClockSpan): void {
    if (!reading || reading.kind === 'unreadable') return;
    const details = { label: reading.label, stage: reading.stage ?? props.stage, tbc: reading.tbc };
    const start = resolveClockTime(span.start, show);
    const end = span.end === null ? null : resolveClockTime(span.end, show);
    if (start.kind !== 'exact' || (end && end.kind !== 'exact')) {
      onUnsettled({ ...details, start: typedSpan(span, { after, cycle }) });
      return type('');
    }
    const { data, error } = itemInput.safeParse({
      ...details,
      startsAt: start.instant,
      endsAt: end?.instant,
    });
    if (!data) return setProblem(error.issues[0]?.message);
    const edit = pendingAdd(myself(), show.id, data, newId());
    queueEdit(edit, text).catch((failure) => setProblem(`“${text}” was not added. ${messageOf(failure)}`));
    onAdded({ id: edit.itemId });
    type('');
    box.current?.focus();
  }

  function submit(): void {
    if (reading?.kind === 'read') add(reading);
    else if (reading?.kind === 'unreadable') setProblem(reading.message);
  }

  const wording = ({ start, end }: ClockSpan): string =>
    formatMarkedClock(start, cycle) + (end === null ? '' : ` to ${formatMarkedClock(end, cycle)}`);

  return (
    <Box style={styles.entry}>
      <Row>
        <View style={styles.grow}>
          <Input
            ref={box}
            aria-label="Quick entry"
            placeholder="Type “8p-8:45 Support”"
            value={text}
            onChangeText={type}
            onSubmitEditing={submit}
            submitBehavior="submit"
            blurOnSubmit={false}
            autoCorrect={false}
            enterKeyHint="done"
            style={styles.input}
          />
          <Box style={styles.icon}>
            <Icon name="plus" size={18} color="muted" />
          </Box>
        </View>
        {children}
      </Row>
      {problem && <Banner tone="danger" message={problem} />}
      {!problem && reading && reading.kind !== 'unreadable' && (
        <Row wrap role="status" style={[styles.reading, { backgroundColor: colors.card }]}>
          <Label variant="meta" color="strong" style={styles.said}>
            <Label variant="meta" color="strong" bold>
              {reading.kind === 'read' ? wording(reading) : 'AM or PM?'}
            </Label>
            {reading.zoneName && ` ${zoneLabel(show.timezone)}`}
            {['', reading.label, reading.stage ?? props.stage ?? [], reading.tbc ? 'TBC' : []]
              .flat()
              .join(' · ')}
          </Label>
          {reading.kind === 'read' && <DaySwitch on={reading.start >= DAY_MINUTES} onPress={toggleDay} />}
          {reading.kind === 'ask' && (
            <TimeChoices
              choices={reading.choices.map((span) => ({ ...span, label: wording(span) }))}
              onChoose={add}
            />
          )}
        </Row>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  entry: { gap: space.sm },
  grow: { flex: 1, justifyContent: 'center' },
  input: { paddingLeft: 34, paddingRight: space.xs },
  icon: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  reading: { paddingHorizontal: space.gutter, paddingVertical: space.sm, borderRadius: radius.button },
  said: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
