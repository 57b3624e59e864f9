import type { Audience } from '@crew/core/details/audience';
import {
  SECTION_NAMES,
  SECTIONS,
  usualSections,
  type Section,
  type SheetChoice,
} from '@crew/core/details/day-sheet';
import type { Show } from '@crew/core/shows/schemas';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { CheckRow } from '@/components/CheckRow';
import { ChipRow } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { setPreferences, useHourCycle, usePreferences } from '@/lib/device/preferences';
import { printDaySheet } from '@/lib/device/printing';
import { showFailure } from '@/lib/helpers/overlays';
import { useIsManager } from '@/lib/session';
import { detailsQuery } from '@/lib/subjects/details';

const READERS: { value: Audience; label: string; hint: string }[] = [
  { value: 'crew', label: 'All crew', hint: 'For posting backstage. It leaves out party details.' },
  { value: 'party', label: 'Party', hint: 'It has every detail, so it is marked as not for posting.' },
  { value: 'guests', label: 'Guests', hint: 'It has only the details that are for guests too.' },
];

/** A manager chooses what it has, as does anyone with party details. For others it prints at once. */
export function DaySheetButton({ show, withIcon }: { show: Show; withIcon: boolean }): ReactElement {
  const cycle = useHourCycle();
  const { data: details } = useQuery(detailsQuery(show.id));
  const chooses = useIsManager() || details?.some(({ audience }) => audience === 'party');
  const [choosing, setChoosing] = useState(false);
  const printing = useMutation({
    mutationFn: (choice: SheetChoice) => printDaySheet(show, cycle, choice),
    onError: showFailure,
  });

  function print(choice: SheetChoice): void {
    setChoosing(false);
    printing.mutate(choice);
  }

  return (
    <>
      <Button
        label="Day sheet"
        icon={withIcon ? 'printer' : undefined}
        variant="secondary"
        grow
        loading={printing.isPending}
        onPress={() =>
          chooses ? setChoosing(true) : print({ audience: 'crew', sections: usualSections('crew') })
        }
      />
      {choosing && <DaySheetChoices onPrint={print} onClose={() => setChoosing(false)} />}
    </>
  );
}

interface ChoicesProps {
  onPrint: (choice: SheetChoice) => void;
  onClose: () => void;
}

function DaySheetChoices({ onPrint, onClose }: ChoicesProps): ReactElement {
  // Never remembered, so that a sheet for the wall cannot get party details by habit.
  const [audience, setAudience] = useState<Audience>('crew');
  const remembered = usePreferences(({ daySheetSections }) => daySheetSections);
  const sections = remembered?.[audience] ?? usualSections(audience);

  function tick(section: Section, on: boolean): void {
    const ticked = SECTIONS.filter((each) => (each === section ? on : sections.includes(each)));
    setPreferences({ daySheetSections: { ...remembered, [audience]: ticked } });
  }

  const footer = (
    <Button
      label="Print"
      icon="printer"
      disabled={sections.length === 0}
      onPress={() => onPrint({ audience, sections })}
    />
  );
  return (
    <Sheet title="Day sheet" onClose={onClose} footer={footer}>
      <Field label="Who it is for" hint={READERS.find(({ value }) => value === audience)?.hint}>
        <ChipRow label="Who it is for" options={READERS} value={audience} onChange={setAudience} />
      </Field>
      <Field label="Sections">
        <View role="group" aria-label="Sections">
          {SECTIONS.map((section) => (
            <CheckRow
              key={section}
              label={SECTION_NAMES[section]}
              value={sections.includes(section)}
              onChange={(on) => tick(section, on)}
            />
          ))}
        </View>
      </Field>
    </Sheet>
  );
}
