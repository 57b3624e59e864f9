import { describe, expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { connected, renderApp, see, tap } from './support/app';
import { device } from './support/device';
import { say, showDay } from './support/show-day';

describe('notifications', () => {
  const bodies = () => [...device.notifications.values()].map(({ request }) => request.content.body);

  test('are asked for on first use, tell of a moved time, and open its thread', async () => {
    const { sam, moveLoadIn } = await showDay();
    await renderApp(sam, '/settings');
    await see('Turn on');
    expect(device.granted).toEqual({});
    // The app first catches up on Sam's being put on the show, which would otherwise race the permission.
    await waitFor(async () => expect((await sam.get('/notifications')).items).toEqual([]));
    await tap('Turn on');
    await see('Announcements');
    await connected();

    await moveLoadIn('15:00');
    await waitFor(() =>
      expect(bodies()).toEqual([expect.stringContaining('Load In moved 9:00 AM to 8:00 AM')]),
    );

    device.signals.emit('notification-tap', { notification: [...device.notifications.values()][0] });
    await see('Running late');
    await see(/Load In/);
    await waitFor(() => expect(bodies()).toEqual([]));
  });

  test('give way to a hint when refused', async () => {
    const { pm, sam, show } = await showDay();
    device.refusing = ['notifications'];
    await renderApp(sam, '/talkback');
    await tap('Turn on');

    await see(/Notifications are off.*Settings/);
    expect(screen.queryByText('Turn on')).toBeNull();
    await connected();
    await say(pm, show, 'text', 'Doors in five');
    await see(/Doors in five/);
    expect(bodies()).toEqual([]);
  });
});

describe.each([
  { permission: 'photos', choice: 'Photo library', hint: 'To add photos, allow them in Settings' },
  { permission: 'camera', choice: 'Take a photo', hint: 'To take a photo, allow the camera in Settings' },
])('$choice', ({ permission, choice, hint }) => {
  async function choose() {
    const day = await showDay();
    await renderApp(day.sam, `/shows/${day.show.id}/files`);
    await tap('Upload');
    await see(choice);
    expect(device.granted).toEqual({});
    await tap(choice);
    return day;
  }

  test('is asked for on first use, and uploads the picture', async () => {
    const photo = new File(Paths.cache, 'IMG_7.jpg');
    photo.write('twelve bytes');
    device.picked = [{ uri: photo.uri, fileName: null, mimeType: 'image/jpeg' }];

    const { pm, show } = await choose();

    await see(/Sam Okafor/);
    await waitFor(async () =>
      expect((await pm.get(`/shows/${show.id}/files`)).items).toMatchObject([
        { name: 'IMG_7.jpg', sizeBytes: 12, status: 'ready' },
      ]),
    );
    expect(device.granted).toEqual({ [permission]: true });
  });

  test('gives way to a hint when refused', async () => {
    device.refusing = [permission];
    await choose();
    await see(hint);

    await tap('Upload');

    expect(await screen.findByRole('menuitem', { name: hint })).toBeTruthy();
    expect(screen.queryByText(choice)).toBeNull();
  });
});
