import { counted } from '@crew/core/counted';
import type { RoutingQuery } from '@crew/core/routings/schemas';
import { writeColumns, type ListPreview } from '@crew/core/tables/lists';
import type { ColumnChoice } from '@crew/core/tables/schemas';
import type { UseMutationResult } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ChipRow } from '@/components/Chip';
import { ColumnChooser, type FieldOption } from '@/components/ColumnChooser';
import { Label } from '@/components/Label';
import { RecyclingList } from '@/components/RecyclingList';
import { Sheet } from '@/components/Sheet';
import { space } from '@/constants/layout';
import { rememberColumns } from '@/lib/device/remembered-columns';
import { askToDiscard } from '@/lib/helpers/overlays';
import type { ListReading } from '.';
import { EntryCard, type EntryView } from './EntryCard';
import type { Corrections } from './use-corrections';

export interface Editing<Entry> {
  /** Undefined for a line that nothing was made of. */
  entry: Entry | undefined;
  line: number;
  text: string;
  onSave: (entry: Entry) => void;
  onLeaveOut?: () => void;
  onClose: () => void;
}

interface Props<Entry> {
  reading: ListReading<ListPreview>;
  corrections: Corrections<Entry>;
  /** One for each of the entries. */
  views: EntryView[];
  fields: readonly FieldOption[];
  summary: string;
  /** Choices for the whole list, which may have it read again. */
  options?: (readAgain: (choices: RoutingQuery) => void) => ReactNode;
  save: UseMutationResult<unknown, Error, void>;
  /** Null when there is nothing to save. */
  saveLabel: string | null;
  renderEditor: (editing: Editing<Entry>) => ReactElement;
}

interface Listed {
  line: number;
  text: string;
  leftOut: string | null;
  isHeading?: boolean;
  /** Among the entries. */
  index?: number;
}

/** Each line of a list beside what it became. The lines that came with a question or a warning are first. */
export function ListReview<Entry extends { line: number }>(props: Props<Entry>): ReactElement {
  const { reading, corrections, views, save } = props;
  const { preview } = reading;
  const [editing, setEditing] = useState<Listed>();
  // Fixed for each reading, so that a line does not leave from under the finger that answers it.
  const [urgent, setUrgent] = useState<{ preview: ListPreview; lines: Set<number> }>();
  if (urgent?.preview !== preview) {
    const asking = corrections.entries.filter(
      (_, index) => views[index]?.question || views[index]?.warnings.length,
    );
    setUrgent({ preview, lines: new Set(asking.map(({ line }) => line)) });
  }

  const { entries } = corrections;
  const listed = useMemo(() => {
    const isUrgent = ({ line }: Listed): number => Number(urgent?.lines.has(line));
    return preview.source
      .flatMap((source): Listed[] => {
        const made = entries.flatMap(({ line }, index) => (line === source.line ? { ...source, index } : []));
        return made.length > 0 ? made : [source];
      })
      .sort((a, b) => isUrgent(b) - isUrgent(a));
  }, [preview, entries, urgent]);

  const unlessCorrected = (act: () => void): void =>
    void (corrections.isChanged ? askToDiscard().then((agreed) => agreed && act()) : act());
  const readAgain = (choices: RoutingQuery): void => unlessCorrected(() => reading.readAgain(choices));
  function chooseColumns(choices: ColumnChoice[]): void {
    unlessCorrected(() => {
      rememberColumns(reading.kind, preview.table?.key, choices);
      reading.readAgain({ columns: writeColumns(choices) });
    });
  }

  const countOf = (test: (view: EntryView) => unknown): number => views.filter(test).length;
  const questions = countOf(({ question }) => question);
  const tally = [
    [countOf(({ warnings }) => warnings.length), 'with a warning'],
    [countOf(({ guesses }) => guesses.length), 'with a guess'],
    [listed.filter(({ index, isHeading }) => index === undefined && !isHeading).length, 'left out'],
  ].flatMap(([count, what]) => (count ? `${count}\u00a0${what}` : []));

  const header = (
    <View style={styles.header}>
      <Label color="strong" role="status">
        {[props.summary, ...tally].join(' · ')}
      </Label>
      {questions > 0 && (
        <Banner
          tone="danger"
          message={`${counted(questions, 'line needs', 'lines need')} an answer, or to be left out`}
        />
      )}
      {preview.omitted.map((message) => (
        <Banner key={message} message={message} />
      ))}
      {preview.tabs.length > 1 && (
        <ChipRow
          label="Tab"
          options={preview.tabs.map((label, value) => ({ value, label }))}
          value={preview.tab}
          onChange={(tab) => readAgain({ tab, columns: undefined })}
        />
      )}
      {preview.table && (
        <ColumnChooser columns={preview.table.columns} fields={props.fields} onChange={chooseColumns} />
      )}
      {props.options?.(readAgain)}
    </View>
  );

  function renderLine(item: Listed): ReactElement {
    const view = item.index === undefined ? undefined : views[item.index];
    const leftOut = {
      title: item.isHeading ? 'Heading' : 'Left out',
      details: [item.leftOut],
      warnings: [],
      guesses: [],
      isLeftOut: true,
    };
    return (
      <EntryCard {...(view ?? leftOut)} line={item.line} text={item.text} onEdit={() => setEditing(item)} />
    );
  }

  function renderEditor({ line, text, index }: Listed): ReactElement {
    const onClose = (): void => setEditing(undefined);
    return props.renderEditor({
      entry: index === undefined ? undefined : entries[index],
      line,
      text,
      onClose,
      onSave(entry) {
        corrections.set(index ?? entries.length, entry);
        onClose();
      },
      onLeaveOut:
        index === undefined
          ? undefined
          : () => {
              corrections.remove(index);
              onClose();
            },
    });
  }

  return (
    <Sheet
      title={reading.title}
      fill
      wide
      dirty
      onClose={reading.onClose}
      footer={
        <>
          <Button label="Back" variant="secondary" onPress={() => unlessCorrected(reading.onBack)} />
          <Button
            label={props.saveLabel ?? 'Nothing to add'}
            loading={save.isPending || reading.isReading}
            disabled={questions > 0 || !props.saveLabel}
            onPress={() => save.mutate()}
          />
        </>
      }
    >
      {save.error && <Banner tone="danger" message={save.error.message} />}
      <RecyclingList
        data={listed}
        extraData={views}
        keyExtractor={({ line, index }) => `${line}/${index}`}
        renderItem={({ item }) => renderLine(item)}
        ListHeaderComponent={header}
      />
      {editing && renderEditor(editing)}
    </Sheet>
  );
}

const styles = StyleSheet.create({ header: { gap: space.gutter, paddingBottom: space.gutter } });
