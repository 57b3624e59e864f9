import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { ROUTES } from '@/app/routes';
import { renderApp, see } from './support/app';
import { say, showDay } from './support/show-day';

/** For each route: text that only its loaded data, or its form, puts on the screen. */
const SCREENS = {
  Shows: /Harbour Hall/,
  NewShow: 'Status',
  EditShow: /Harbour Hall/,
  Show: 'Load In',
  Desk: 'Pyro test at 5:00',
  Plot: /^audience$/i,
  Share: 'Nothing is waiting to be shared',
  Inbox: /Pyro test/,
  Thread: 'Passports tomorrow',
  Search: 'Find a message',
  Agenda: /Harbour Hall/,
  Tours: 'Paper Lanterns',
  Tour: /Harbour Hall/,
  Venues: 'Harbour Hall',
  NewVenue: /Capacity/,
  EditVenue: /Phoenix/,
  Venue: 'Bring the long snake',
  Timesheets: /Overtime is not set up/,
  Roster: 'Sam Okafor',
  ZoneCheck: 'Nothing to check',
  Unsent: 'Nothing is waiting',
  Settings: 'Notifications',
  Organisations: /Northern Lights Touring/,
};

const TABS = {
  Schedule: 'Load In',
  Crew: 'Sam Okafor',
  Talkback: 'Pyro test at 5:00',
  Files: 'Input list.csv',
  Plots: 'Headliner',
  'Venue notes': 'Bring the long snake',
};

let day: Awaited<ReturnType<typeof showDay>>;
let ids: Record<string, string>;

beforeAll(async () => {
  const { pm, sam, show, tour, moveLoadIn } = (day = await showDay());
  const riser = { id: randomUUID(), type: 'riser', label: 'Drums', x: 0.5, y: 0.3, rotation: 0 };
  const plot = await pm.post(`/shows/${show.id}/plots`, { title: 'Headliner', items: [riser] });
  await sam.post(`/venues/${show.venueId}/notes`, { showId: show.id, body: 'Bring the long snake' });
  const hours = { start: `${show.date}T15:00:00Z`, end: `${show.date}T23:10:00Z`, breakMinutes: 30 };
  await pm.assign(show, pm);
  await pm.post('/time-entries', { clientId: randomUUID(), showId: show.id, ...hours });
  await moveLoadIn('15:00');
  await sam.upload(`/shows/${show.id}/files`, 'Input list.csv', '1,Kick', 'text/csv');
  const photo = await sam.upload(`/shows/${show.id}/files`, 'Dock.png', 'not drawn here', 'image/png');
  await say(sam, show, 'file', 'The dock', { fileId: photo.body.id });
  await pm.put(`/messages/${(await say(sam, show, 'text', 'North dock only')).id}/pin`);
  await say(pm, show, 'announcement', 'Pyro test at 5:00');
  await say(pm, tour, 'text', 'Passports tomorrow');
  ids = { threadId: tour.threadId, showId: show.id, venueId: show.venueId, tourId: tour.id, plotId: plot.id };
});

test.each(Object.entries(ROUTES).map(([name, { path }]) => [name, path]))('%s', async (name, path) => {
  expect(SCREENS).toHaveProperty(name);

  await renderApp(
    day.pm,
    path.replace('/:tab?', '').replace(/:(\w+)/g, (_, param) => ids[param]),
  );

  await see(SCREENS[name]);
});

test.each(['pm', 'sam'])('every tab of a show, as %s', async (who) => {
  await renderApp(day[who], `/shows/${day.show.id}`);

  const tabs = await screen.findAllByRole('tab');
  expect(tabs).toHaveLength(Object.keys(TABS).length);
  for (const [index, text] of Object.values(TABS).entries()) {
    fireEvent.press(tabs[index]);
    await see(text);
  }
});

test('a plot draws its shapes once the board has a size', async () => {
  await renderApp(day.sam, `/shows/${ids.showId}/plots/${ids.plotId}`);
  await see(SCREENS.Plot);

  for (const view of screen.root.findAll(({ type, props }) => typeof type === 'string' && props.onLayout)) {
    view.props.onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 300 } }, persist() {} });
  }

  await see('Drums');
});

test('a tablet has talkback beside the schedule', async () => {
  const phone = Dimensions.get('window');
  Dimensions.set({ window: { ...phone, width: 1366, height: 1024 } });
  try {
    await renderApp(day.pm, `/shows/${ids.showId}`);

    await see('Load In');
    await see('Pyro test at 5:00');
  } finally {
    Dimensions.set({ window: phone });
  }
});
