import { fold, holdingWords } from '@crew/core/fold';
import { isForEveryone, singlesOut } from '@crew/core/schedule/audience';
import type { Addressees } from '@crew/core/talkback/checks';
import { isAddressed } from '@crew/core/talkback/rules';
import type { Person } from '@crew/core/talkback/schemas';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { CheckRow } from '@/components/CheckRow';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { RecyclingList } from '@/components/RecyclingList';
import { Row } from '@/components/Row';
import { SearchBox } from '@/components/SearchBox';
import { Sheet } from '@/components/Sheet';
import { space } from '@/constants/layout';
import { threadPeopleQuery } from '@/lib/subjects/talkback/queries';
import { useThreadTools } from '../context';

interface Props {
  to: Addressees | undefined;
  onChange: (to: Addressees | undefined) => void;
  onClose: () => void;
}

const toggled = (list: string[], item: string): string[] =>
  list.includes(item) ? list.filter((other) => other !== item) : [...list, item];

/** Chooses the departments and people whom an announcement asks. Each tap takes effect at once. */
export function AddresseesSheet({ to, onChange, onClose }: Props): ReactElement {
  const query = useQuery(threadPeopleQuery(useThreadTools().description));
  const [search, setSearch] = useState('');
  const { memberIds = [], departments = [] } = to ?? {};
  const crew = (query.data ?? []).filter(({ confirms }) => confirms);
  const asked = crew.filter((person) => isAddressed(to, person)).length;
  const names = [...crew.flatMap(({ department }) => department ?? []), ...departments];
  const offered = [...new Map(names.map((name) => [fold(name), name])).values()].sort();
  const isMatch = holdingWords(search);

  function change(changed: Partial<Addressees>): void {
    const next = { memberIds, departments, ...changed };
    onChange(isForEveryone(next) ? undefined : next);
  }

  function personRow(person: Person): ReactElement {
    const byDepartment = singlesOut({ departments }, person);
    return (
      <CheckRow
        label={person.displayName}
        hint={person.department ?? undefined}
        value={byDepartment || memberIds.includes(person.memberId)}
        disabled={byDepartment}
        onChange={() => change({ memberIds: toggled(memberIds, person.memberId) })}
      />
    );
  }

  const chips = (
    <Row wrap style={styles.chips}>
      <Chip label="Everyone" selected={!to} onPress={() => onChange(undefined)} />
      {offered.map((name) => (
        <Chip
          key={name}
          label={name}
          selected={departments.includes(name)}
          onPress={() => change({ departments: toggled(departments, name) })}
        />
      ))}
    </Row>
  );
  const done = (
    <Button grow label={query.data ? `Ask ${asked} of ${crew.length}` : 'Done'} onPress={onClose} />
  );

  return (
    <Sheet fill title="Who is asked?" onClose={onClose} footer={done}>
      <SearchBox label="Search by name or department" value={search} onChange={setSearch} />
      <QueryState query={query}>
        {() => (
          <RecyclingList
            data={crew.filter(({ displayName, department }) =>
              isMatch(fold(`${displayName} ${department ?? ''}`)),
            )}
            extraData={to}
            keyExtractor={({ memberId }) => memberId}
            keyboardShouldPersistTaps="handled"
            ListHeaderComponent={chips}
            ListEmptyComponent={
              <EmptyState icon="users" title={search ? 'Nobody matches' : 'No crew assigned'} />
            }
            renderItem={({ item }) => personRow(item)}
          />
        )}
      </QueryState>
    </Sheet>
  );
}

const styles = StyleSheet.create({ chips: { paddingBottom: space.sm } });
