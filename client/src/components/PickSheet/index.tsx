import { fold, holdingWords } from '@crew/core/fold';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { QueryState, type Loadable } from '@/components/QueryState';
import { RecyclingList } from '@/components/RecyclingList';
import { SearchBox } from '@/components/SearchBox';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { radius, space, target, useBreakpoints } from '@/constants/layout';

export interface PickOption {
  value: string | null;
  label: string;
  detail?: string;
  /** Searched, never shown. */
  keywords?: string;
}

export interface PickList {
  options: readonly PickOption[];
  /** Where the options come from, so that a load that is slow or has failed does not pass for an empty list. */
  source?: Loadable<unknown>;
  /** What else to try when a search finds nothing. */
  searchHint?: string;
  /** Hears what is typed, for a list that the server searches. */
  onSearch?: (text: string) => void;
  onEndReached?: () => void;
  /** A button such as "New venue". It closes the sheet and gets what was typed. */
  create?: {
    label: string;
    onPress: (typed: string) => void;
    /** There is nothing to choose from, so a field goes straight to it. */
    only?: boolean;
  };
}

interface Props extends PickList {
  title: string;
  value?: string | null;
  onPick: (value: string | null) => void;
  onClose: () => void;
}

export function PickSheet(props: Props): ReactElement {
  const { title, options, source, value, onPick, onClose, onSearch, onEndReached, create } = props;
  // On a phone the keyboard would cover the choices.
  const { desktop } = useBreakpoints();
  const [typed, setTyped] = useState('');
  const searchable = useMemo(
    () =>
      options.map((option) => ({
        option,
        name: fold(option.label),
        text: fold([option.label, option.detail, option.keywords].join(' ')),
      })),
    [options],
  );
  const isMatch = holdingWords(typed);
  const wanted = fold(typed);
  const found = searchable.filter(({ text }) => isMatch(text));
  // Enter takes the first, so "Phoenix" must lead with Phoenix and not with the Phoenix Islands' Kanton.
  const matches = [
    ...found.filter(({ name }) => name.startsWith(wanted)),
    ...found.filter(({ name }) => !name.startsWith(wanted)),
  ].map(({ option }) => option);

  function search(text: string): void {
    setTyped(text);
    onSearch?.(text);
  }

  function close(): void {
    onSearch?.('');
    onClose();
  }

  function pick(option: PickOption | undefined): void {
    if (!option) return;
    onPick(option.value);
    close();
  }

  function startCreating(): void {
    close();
    create?.onPress(typed.trim());
  }

  const nothing = (
    <EmptyState
      icon="search"
      title={typed ? 'Nothing matches' : 'Nothing to choose from yet'}
      hint={props.searchHint}
      action={create && { label: create.label, icon: 'plus', onPress: startCreating }}
    />
  );
  const footer = create && matches.length > 0 && (
    <Button label={create.label} icon="plus" variant="secondary" onPress={startCreating} />
  );
  return (
    <Sheet title={title} onClose={close} fill footer={footer}>
      <SearchBox
        label="Search"
        autoFocus={desktop}
        value={typed}
        onChange={search}
        onSubmit={() => pick(matches[0])}
      />
      <RecyclingList
        data={matches}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        onEndReached={onEndReached}
        ListEmptyComponent={source ? <QueryState query={source}>{() => nothing}</QueryState> : nothing}
        renderItem={({ item }) => (
          <Touchable onPress={() => pick(item)} style={styles.option}>
            <View style={styles.text}>
              <Label color="strong" bold={item.value === value}>
                {item.label}
              </Label>
              {item.detail && <Label variant="meta">{item.detail}</Label>}
            </View>
            {item.value === value && <Icon name="check" color="actionText" />}
          </Touchable>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: target.glove,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radius.input,
  },
  text: { flex: 1 },
});
