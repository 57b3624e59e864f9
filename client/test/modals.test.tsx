import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { connected, renderApp, see, tap, type } from './support/app';
import { device } from './support/device';
import { showDay } from './support/show-day';

async function nothingCoversTheScreen() {
  // Counted, since a failed try would print the element's whole tree, which can outlast the wait.
  await waitFor(() => expect(screen.queryAllByLabelText('Close').length).toBe(0));
  await waitFor(() => expect(device.presented).toEqual([]));
}

test('a menu gives way to a sheet, and discarding that leaves nothing over the screen', async () => {
  const { pm, show } = await showDay();
  await renderApp(pm, `/shows/${show.id}/schedule`);
  await tap('Show menu');
  await tap('Duplicate');
  await see(/^Duplicate .+/);
  await tap('Close');
  await nothingCoversTheScreen();

  await tap('Show menu');
  await tap('Save as template');
  await type('Template name', 'Club day');
  await tap('Close');
  await tap('Discard');
  await nothingCoversTheScreen();
});

test('a menu gives way to a question', async () => {
  const { pm, show } = await showDay();
  await renderApp(pm, `/shows/${show.id}/schedule`);
  await tap('Show menu');
  await tap('Delete show');
  await see(/This cannot be undone/);
  await tap('Delete');
  await waitFor(async () => expect((await pm.get('/shows')).items).toEqual([]));
  await nothingCoversTheScreen();
});

test('one sheet takes the place of another', async () => {
  const { pm, show } = await showDay();
  await renderApp(pm, `/shows/${show.id}/schedule`);
  await tap('Show menu');
  await tap('Guest links');
  await tap('New link');
  await see('New guest link');
  await tap('Close');
  await see(/No links for this day/);
});

test('a sheet and the question over it leave nothing behind when their show is deleted', async () => {
  const { pm, show } = await showDay();
  await renderApp(pm, `/shows/${show.id}/schedule`);
  await connected();
  await tap('Show menu');
  await tap('Save as template');
  await type('Template name', 'Club day');
  await tap('Close');
  await see('Discard your changes?');
  await pm.delete(`/shows/${show.id}`);
  await see(/was deleted/);
  await tap('Discard');
  await waitFor(() => expect(device.presented).toEqual([]));
});
