import { formatDayWithYear } from '@crew/core/time/dates';
import { dateIn, deviceZone } from '@crew/core/time/zones';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Input } from '@/components/Input';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { copyText } from '@/lib/device/clipboard';
import { askToConfirm, showFailure } from '@/lib/helpers/overlays';
import { endFeed, feedQuery, replaceFeed } from '@/lib/subjects/calendar-feed';

const STOPS_UPDATING = 'Calendars that use the present address will stop updating.';

export function CalendarFeedSettings(): ReactElement {
  const { data: feed, error, refetch } = useQuery(feedQuery);
  const making = useMutation({ mutationFn: replaceFeed, onError: showFailure });
  const ending = useMutation({ mutationFn: endFeed, onSuccess: making.reset, onError: showFailure });
  const url = feed?.createdAt === null ? undefined : making.data;

  async function replace(): Promise<void> {
    const question = { title: 'Replace the address?', message: STOPS_UPDATING, confirmLabel: 'Replace' };
    if (await askToConfirm(question)) making.mutate();
  }

  async function end(): Promise<void> {
    const question = { title: 'Turn off the feed?', message: STOPS_UPDATING, confirmLabel: 'Turn off' };
    if (await askToConfirm({ ...question, danger: true })) ending.mutate();
  }

  return (
    <Section
      title="Calendar feed"
      hint="Your calls and schedules in any calendar app. Calendars can take hours to refresh, so on the day go by this app."
    >
      {url && (
        <Field
          label="Feed address"
          hint="Subscribe to it in your calendar app. It is shown only now, and anyone who has it can read your schedules."
        >
          <Input aria-label="Feed address" value={url} readOnly selectTextOnFocus />
        </Field>
      )}
      {!url && feed?.createdAt && (
        <Label>Your address was made on {formatDayWithYear(dateIn(feed.createdAt, deviceZone()))}.</Label>
      )}
      {!feed && error && <Label>{error.message}</Label>}
      <Row wrap justify="flex-end">
        {feed?.createdAt ? (
          <>
            <Button label="Turn off" variant="plain" loading={ending.isPending} onPress={end} />
            <Button
              label="Replace address"
              variant="secondary"
              loading={making.isPending}
              onPress={replace}
            />
          </>
        ) : !feed && error ? (
          <Button label="Retry" variant="secondary" onPress={refetch} />
        ) : (
          <Button
            label="Make an address"
            icon="calendar"
            loading={!feed || making.isPending}
            onPress={making.mutate}
          />
        )}
        {url && <Button label="Copy address" icon="copy" onPress={() => copyText(url)} />}
      </Row>
    </Section>
  );
}
