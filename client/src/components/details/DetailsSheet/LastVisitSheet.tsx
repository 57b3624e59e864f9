import { blankDetails } from '@crew/core/details/day';
import { kindOfLabel } from '@crew/core/details/kinds';
import type { Detail } from '@crew/core/details/schemas';
import { labelKey } from '@crew/core/schedule/items';
import type { Show } from '@crew/core/shows/schemas';
import { formatDayWithYear } from '@crew/core/time/dates';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CheckRow } from '@/components/CheckRow';
import { Label } from '@/components/Label';
import { Sheet } from '@/components/Sheet';
import { newId } from '@/lib/helpers/ids';
import { addDetail, editDetail } from '@/lib/subjects/details';
import { wordAudience } from './wording';

interface Props {
  show: Show;
  /** What this day has. */
  details: Detail[];
  /** From one earlier day. */
  offered: Detail[];
  onClose: () => void;
}

export function LastVisitSheet({ show, details, offered, onClose }: Props): ReactElement {
  // The list stays as it opened while its rows are copied, and a second try copies none of them twice.
  const [rows] = useState(() => offered.map((detail) => ({ ...detail, clientId: newId() })));
  // A hotel's text holds last time's booking.
  const [ticked, setTicked] = useState(() => rows.filter(({ label }) => kindOfLabel(label) !== 'hotel'));
  const copying = useMutation({
    async mutationFn() {
      const blanks = new Map(blankDetails(details).map(({ id, label }) => [labelKey(label), id]));
      for (const { label, text, audience, clientId } of rows.filter((row) => ticked.includes(row))) {
        const blankId = blanks.get(labelKey(label));
        blanks.delete(labelKey(label));
        await (blankId
          ? editDetail(blankId, { text, audience, basedOn: { text: '' } })
          : addDetail(show.id, { label, text, audience, clientId }));
      }
    },
    onSuccess: onClose,
  });

  const footer = (
    <Button
      label={`Copy ${ticked.length}`}
      icon="copy"
      disabled={ticked.length === 0}
      loading={copying.isPending}
      onPress={copying.mutate}
    />
  );
  return (
    <Sheet title="Details from last visit" onClose={onClose} footer={footer}>
      {rows[0] && (
        <Label variant="meta">
          Written for {formatDayWithYear(rows[0].date)}. Check that they still hold.
        </Label>
      )}
      {rows.map((row) => (
        <CheckRow
          key={row.id}
          label={`${row.label} · ${wordAudience(row.audience, show).name}`}
          hint={row.text}
          value={ticked.includes(row)}
          onChange={(on) => setTicked(on ? [...ticked, row] : ticked.filter((each) => each !== row))}
        />
      ))}
      {copying.error && <Banner tone="danger" message={copying.error.message} />}
    </Sheet>
  );
}
