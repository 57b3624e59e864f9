import { formatOwnStart } from '@crew/core/schedule/journeys';
import { nameOfDay } from '@crew/core/shows/names';
import { formatUnread } from '@crew/core/talkback/unread';
import { formatDay } from '@crew/core/time/dates';
import { zoneLabel } from '@crew/core/time/zones';
import type { KeyTime } from '@crew/core/tours/key-times';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { themedStyles } from '@/constants/theme';
import { useHourCycle } from '@/lib/device/preferences';
import { SHOW_STATUSES } from '@/lib/subjects/shows';
import { useUnreadCount } from '@/lib/subjects/talkback/unread';
import { timesOf, type DayTime } from '../day-times';
import type { PlannedDay } from '../use-tour-days';
import { Cell, CellText, columns, TIME_WIDTH } from './Cell';
import type { TextPart } from './text-cells';
import type { TextSave } from './use-text-saves';

export type DayPart = 'schedule' | 'place' | 'hotel' | 'crew' | 'details';

interface Props {
  day: PlannedDay;
  keyTimes: KeyTime[];
  isToday: boolean;
  isFirst: boolean;
  /** The cell that is being edited. A time goes by its place among the day's. */
  editing?: { place: number | TextPart; editor: ReactNode };
  /** Left out where it has none. */
  saves?: TextSave[];
  onOpen: (day: PlannedDay, part: DayPart) => void;
  onEdit: (day: PlannedDay, time: DayTime, place: number, typed?: string) => void;
  onEditText: (day: PlannedDay, part: TextPart, typed?: string) => void;
}

const BLANK = '–';
const WARNING_NAMES = { 'double-booked': 'Booked twice', 'short-rest': 'Short rest' };

export const DayRow = memo(function DayRow(props: Props): ReactElement {
  const { day, keyTimes, isToday, isFirst, editing, saves, onOpen, onEdit, onEditText } = props;
  const { show, hotel, crewCount, blanks } = day;
  const styles = useStyles();
  const cycle = useHourCycle();
  const unread = useUnreadCount(show.id);
  const isShow = show.kind === 'show';
  const date = formatDay(show.date);
  const times = timesOf(day, keyTimes);
  const timeWidth = { width: (keyTimes.length * TIME_WIDTH) / Math.max(1, times.length) };
  const status =
    show.status === 'draft' || show.status === 'cancelled' ? SHOW_STATUSES[show.status] : undefined;
  const news = unread > 0 ? `${formatUnread(unread)} new` : undefined;
  const isUncrewed = isShow && crewCount === 0 && show.status !== 'cancelled';
  const blanksText = `${blanks.length > 1 ? `${blanks.length}: ` : ''}${blanks.join(', ')}`;
  const [warningName, warning] = show.zoneGuessed
    ? ['Check zone', `${zoneLabel(show.timezone)} is a guess`]
    : [day.warningKind && WARNING_NAMES[day.warningKind], day.warning];
  const opens = (part: DayPart) => (): void => onOpen(day, part);

  function timeCell(time: DayTime, place: number): ReactElement {
    const { label, item } = time;
    const clock = item && formatOwnStart(item, show, cycle);
    const isUnsent = item && day.unsentIds.includes(item.id);
    const notes = [item?.tbc && 'TBC', isUnsent && 'not saved yet'].filter(Boolean);
    const said = [clock ?? 'blank', ...notes].join(', ');
    return (
      <Cell
        key={place}
        name={
          isShow
            ? `${label}, ${date}: ${said}`
            : `${date}: ${clock ?? 'blank'} ${[label, ...notes].join(', ')}`
        }
        width={timeWidth}
        onPress={() => onEdit(day, time, place)}
        onType={(typed) => onEdit(day, time, place, typed)}
        editor={editing?.place === place && editing.editor}
      >
        <CellText color={isUnsent || item?.tbc ? 'warning' : item ? 'strong' : 'muted'}>
          {clock ?? BLANK}
          {item?.tbc && '?'}
          {!isShow && <CellText color="muted"> {label}</CellText>}
        </CellText>
        {isUnsent && <Icon name="clock" size={12} color="warning" />}
      </Cell>
    );
  }

  function textCell(part: TextPart, label: string, saved: string | null | undefined): ReactElement {
    const unsaved = saves?.find((save) => save.part === part);
    const text = unsaved?.text ?? saved;
    return (
      <Cell
        name={`${label}, ${date}: ${text || 'blank'}${unsaved ? ', not saved yet' : ''}`}
        width={columns[part]}
        onPress={() => onEditText(day, part)}
        onType={(typed) => onEditText(day, part, typed)}
        editor={editing?.place === part && editing.editor}
      >
        <CellText color={unsaved ? 'warning' : text ? 'text' : 'muted'}>{text || BLANK}</CellText>
      </Cell>
    );
  }

  return (
    <View
      role="row"
      style={[styles.row, !isShow && styles.otherDay, isToday && styles.today, editing && styles.raised]}
    >
      <Cell
        name={isToday ? `${date}, today` : date}
        width={columns.date}
        isEntry={isFirst}
        onPress={opens('schedule')}
      >
        <CellText color={isToday ? 'actionText' : 'text'} bold={isToday}>
          {date}
        </CellText>
      </Cell>
      {isShow ? (
        <Cell name={`Edit ${date}: ${show.city ?? 'no city'}`} width={columns.city} onPress={opens('place')}>
          <CellText>{show.city}</CellText>
        </Cell>
      ) : (
        textCell('city', 'City', show.city)
      )}
      <Cell
        name={[nameOfDay(show), status?.label, news, date].filter(Boolean).join(', ')}
        width={columns.venue}
        onPress={opens('schedule')}
      >
        <CellText color={isShow ? 'strong' : 'muted'} bold={isShow}>
          {nameOfDay(show)}
        </CellText>
        {status && (
          <View>
            <Badge {...status} />
          </View>
        )}
        {news && (
          <View>
            <Badge label={formatUnread(unread)} status="red" />
          </View>
        )}
      </Cell>
      {times.map(timeCell)}
      {times.length === 0 && (
        <Cell name={`Schedule, ${date}: blank`} width={timeWidth} onPress={opens('schedule')} />
      )}
      {day.details ? (
        textCell('hotel', 'Hotel', hotel)
      ) : (
        <Cell name={`Hotel, ${date}: not loaded`} width={columns.hotel} onPress={opens('details')}>
          <CellText color="muted">…</CellText>
        </Cell>
      )}
      <Cell name={`Crew, ${date}: ${crewCount ?? 'not loaded'}`} width={columns.crew} onPress={opens('crew')}>
        <CellText color={isUncrewed ? 'warning' : 'text'} bold={isUncrewed}>
          {crewCount}
        </CellText>
      </Cell>
      <Cell
        name={`Details, ${date}${blanksText && `, blank: ${blanksText}`}`}
        width={columns.blank}
        onPress={opens('details')}
      >
        <CellText color="warning">{blanksText}</CellText>
      </Cell>
      <Cell
        name={`Warnings, ${date}${warning ? `: ${warningName}. ${warning}` : day.isChecked ? '' : ': not loaded'}`}
        width={columns.warning}
        onPress={opens(show.zoneGuessed ? 'place' : 'crew')}
      >
        {warning && <Icon name="alert-triangle" size={14} color="danger" />}
        <CellText color={warning ? 'danger' : 'muted'}>
          {warningName ?? (!day.isChecked && 'Not checked')}
        </CellText>
      </Cell>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', paddingHorizontal: 6, borderBottomWidth: 1, borderColor: colors.line },
  otherDay: { backgroundColor: colors.inset },
  today: { backgroundColor: colors.actionTint },
  raised: { zIndex: 1 },
}));
