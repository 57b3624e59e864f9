import { counted } from '@crew/core/counted';
import { LISTS, type Line, type ListKind } from '@crew/core/plots/lists';
import { bestTab, readList } from '@crew/core/plots/read-list';
import { LINE_LIMITS } from '@crew/core/plots/schemas';
import { refuseLongList } from '@crew/core/tables/lists';
import type { ColumnChoice } from '@crew/core/tables/schemas';
import type { Tab } from '@crew/core/tables/source';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ChipRow } from '@/components/Chip';
import { ColumnChooser } from '@/components/ColumnChooser';
import { Label } from '@/components/Label';
import { Sheet } from '@/components/Sheet';
import { SourceSheet } from '@/components/SourceSheet';
import { recallColumns, rememberColumns } from '@/lib/device/remembered-columns';
import { fetchTabs, type ImportSource } from '@/lib/subjects/schedule-files';
import { LineSummary } from './LineSummary';

const EXAMPLES: Record<ListKind, string> = {
  inputs: 'Ch, Source, Mic, Stand, 48V\n1, Kick, Beta 52, Short boom,\n2, Hi-hat, KM 184, Boom, yes',
  mixes: 'Mix, For, Monitor, Note\n1, Lead vocal, 2 wedges, Own voice and keys',
};

interface Props {
  showId: string;
  list: ListKind;
  existing: Line[];
  /** Gets the whole list. */
  onSubmit: (lines: Line[]) => void;
  onClose: () => void;
}

/** Takes a list from a rider, as pasted text or a file, and shows how it was read. */
export function PasteSheet(props: Props): ReactElement {
  const { showId, list, onClose } = props;
  const [text, setText] = useState('');
  const read = useMutation({
    async mutationFn(source: ImportSource) {
      const tabs = await fetchTabs(showId, source, { holds: 'text' });
      refuseLongList(tabs);
      return tabs;
    },
  });

  if (read.data) return <Review {...props} tabs={read.data} onBack={read.reset} />;
  return (
    <SourceSheet
      title={LISTS[list].title}
      field={{
        label: 'Lines from the rider',
        hint: 'Paste the table, or choose a CSV, .xlsx or PDF file.',
        example: EXAMPLES[list],
      }}
      text={text}
      onChange={setText}
      reading={read}
      onRead={read.mutate}
      onClose={onClose}
    />
  );
}

function Review(props: Props & { tabs: Tab[]; onBack: () => void }): ReactElement {
  const { list, existing, tabs, onSubmit, onBack, onClose } = props;
  const { title, columns } = LISTS[list];
  const [chosen, setChosen] = useState<{ tab: number; columns?: ColumnChoice[] }>(() => ({
    tab: bestTab(tabs, list),
  }));
  const tab = tabs[chosen.tab] ?? { rows: [], lines: [] };
  const headings = readList(tab, list).table.key;
  const key = headings && `${list} ${headings}`;
  const { lines, table, remarks } = readList(tab, list, chosen.columns ?? recallColumns('input-list', key));
  const fields = columns.map(({ name, title: label }) => ({ value: name, label, repeats: name === 'note' }));

  function chooseColumns(choices: ColumnChoice[]): void {
    rememberColumns('input-list', key, choices);
    setChosen({ tab: chosen.tab, columns: choices });
  }
  const use = (all: Line[]) => (): void => {
    onSubmit(all);
    onClose();
  };

  const joined = [...existing, ...lines];
  return (
    <Sheet
      title={title}
      onClose={onClose}
      dirty
      footer={
        <>
          <Button label="Back" variant="secondary" onPress={onBack} />
          {existing.length > 0 && (
            <Button
              label="Add to the list"
              variant="secondary"
              disabled={lines.length === 0 || joined.length > LINE_LIMITS[list]}
              onPress={use(joined)}
            />
          )}
          <Button
            label={existing.length > 0 ? 'Replace the list' : `Use ${counted(lines.length, 'line')}`}
            disabled={lines.length === 0}
            onPress={use(lines)}
          />
        </>
      }
    >
      {tabs.length > 1 && (
        <ChipRow
          label="Tab"
          options={tabs.map(({ name = '' }, value) => ({ value, label: name }))}
          value={chosen.tab}
          onChange={(index) => setChosen({ tab: index })}
        />
      )}
      <ColumnChooser columns={table.columns} fields={fields} onChange={chooseColumns} />
      {lines.length === 0 && (
        <Banner message="No lines were found. Choose the columns above, or go back and paste only the list." />
      )}
      {remarks.length > 0 && (
        <Label variant="meta" color="warning">
          {counted(remarks.length, 'remark')}, under the list
        </Label>
      )}
      <View>
        {lines.map((line, index) => (
          <LineSummary key={index} list={list} line={line} />
        ))}
      </View>
      {remarks.length > 0 && (
        <Label variant="meta" color="warning" selectable>
          {remarks.join('\n')}
        </Label>
      )}
    </Sheet>
  );
}
