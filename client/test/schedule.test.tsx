import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ShowDay } from '../../server/test/schedule/show-day';
import { owner, renderApp } from './support/app';
import { device } from './support/device';

const events = () => [...device.events.values()];

async function showWithDoors() {
  const pm = await owner();
  const day = new ShowDay(pm, await pm.createShow());
  return { day, doors: await day.add('Doors', '19:00-20:00') };
}

test('an item in the calendar moves with the schedule, and goes when it is deleted', async () => {
  const { day, doors } = await showWithDoors();
  await renderApp(await day.join('Sam Reyes'), day.path);
  fireEvent.press(await screen.findByText('until 8:00 PM'));
  const add = await screen.findByText('Add to calendar');
  expect(device.granted).not.toHaveProperty('calendar');

  fireEvent.press(add);
  await screen.findByText(/^In your calendar/);
  expect(events()).toMatchObject([
    { title: 'Doors', startDate: new Date(day.at('19:00')), location: 'Harbour Hall, 1 Pier Road, Chicago' },
  ]);

  await day.retime(doors, '19:30');
  await waitFor(() =>
    expect(events()).toMatchObject([
      { startDate: new Date(day.at('19:30')), endDate: new Date(day.at('20:30')) },
    ]),
  );
  await day.pm.delete(`/schedule-items/${doors.id}`);
  await waitFor(() => expect(events()).toEqual([]));
});

test('a journey goes into the calendar with a zone for each end', async () => {
  const { day, doors } = await showWithDoors();
  await day.edit(doors, { label: 'Flight', from: 'ORD', to: 'DTW', endTimezone: 'America/Detroit' });
  await renderApp(await day.join('Sam Reyes'), day.path);
  fireEvent.press(await screen.findByText(/^ORD to DTW/));
  fireEvent.press(await screen.findByText('Add to calendar'));
  await screen.findByText(/^In your calendar/);
  expect(events()).toMatchObject([
    {
      location: 'ORD',
      notes: 'ORD to DTW\n7:00 PM CT to 9:00 PM ET, 1 h',
      timeZone: 'America/Chicago',
      endTimeZone: 'America/Detroit',
      endDate: new Date(day.at('20:00')),
    },
  ]);
});

test('refusing the calendar replaces the button with a hint', async () => {
  device.refusing = ['calendar'];
  const { day } = await showWithDoors();
  await renderApp(await day.join('Sam Reyes'), day.path);
  fireEvent.press(await screen.findByText('until 8:00 PM'));
  fireEvent.press(await screen.findByText('Add to calendar'));

  await screen.findByText(/allow calendar access in Settings/);
  expect(screen.queryByText('Add to calendar')).toBeNull();
  expect(events()).toEqual([]);
});

test('a manager retypes a time and prints the day sheet', async () => {
  const { day } = await showWithDoors();
  await renderApp(day.pm, day.path);
  fireEvent.press(await screen.findByLabelText('7:00 PM: change the time of Doors'));
  const [picker] = await screen.findAllByLabelText('Pick a time');
  fireEvent.press(picker);
  fireEvent.changeText(screen.getByLabelText('Start'), '7:30');
  fireEvent.press(screen.getByText('Save'));
  await screen.findByLabelText('7:30 PM: change the time of Doors');

  fireEvent.press(screen.getByText('Day sheet'));
  fireEvent.press(await screen.findByText('Print'));
  await waitFor(() => expect(device.printed).toEqual([expect.stringContaining('7:30 PM')]));
  expect(device.presented).toEqual([]);
});
