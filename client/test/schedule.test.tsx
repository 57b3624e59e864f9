import { beforeEach, expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Calendar from 'expo-calendar';
import { printAsync } from 'expo-print';
import { ShowDay } from '../../server/test/schedule/show-day';
import { owner, renderApp } from './support/app';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));

// A stand-in for the device's calendar, shaped by the library's types.
jest.mock('expo-calendar', () => {
  const device = { events: new Map(), status: 'undetermined', answer: 'granted' };
  const permission = async () => ({ status: device.status, granted: device.status === 'granted' });
  const calendar = {
    allowsModifications: true,
    async createEvent(details) {
      const id = `event-${Math.random()}`;
      device.events.set(id, details);
      return { id };
    },
  };
  return {
    device,
    getCalendarPermissions: permission,
    requestCalendarPermissions() {
      device.status = device.answer;
      return permission();
    },
    getCalendars: async () => [{ allowsModifications: false, isPrimary: true }, calendar],
    getDefaultCalendarSync: () => calendar,
    ExpoCalendarEvent: {
      async get(id) {
        if (!device.events.has(id)) throw new Error('Event not found');
        return {
          update: async (details) => void device.events.set(id, details),
          delete: async () => void device.events.delete(id),
        };
      },
    },
  };
});

const { device } = Calendar as any;
const events = () => [...device.events.values()];

beforeEach(() => {
  Object.assign(device, { events: new Map(), status: 'undetermined', answer: 'granted' });
});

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
  expect(device.status).toBe('undetermined');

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

test('refusing the calendar replaces the button with a hint', async () => {
  device.answer = 'denied';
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
  fireEvent.changeText(await screen.findByLabelText('Start'), '7:30');
  fireEvent.press(screen.getByText('Save'));
  await screen.findByLabelText('7:30 PM: change the time of Doors');

  fireEvent.press(screen.getByText('Day sheet'));
  await waitFor(() => expect(printAsync).toHaveBeenCalledWith({ html: expect.stringContaining('7:30 PM') }));
});
