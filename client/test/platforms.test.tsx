// Where iOS and Android differ from each other, and from what their modules' types suggest.
import { zoneAbbreviation } from '@crew/core/time/zones';
import { describe, expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { PixelRatio, Platform } from 'react-native';
import Svg from 'react-native-svg';
import { Board } from '@/app/(workspace)/plot-editor/components/Board';
import { setIconBadge } from '@/lib/device/web-app/icon-badge';
import { dropLostCopies } from '@/lib/subjects/files/copies';
import { renderApp, see, tap } from './support/app';
import { device } from './support/device';
import { showDay } from './support/show-day';

test('a zone keeps its offset in its name', () => {
  const zones = ['Europe/Berlin', 'Europe/Istanbul'];
  expect(zones.map((zone) => zoneAbbreviation('2027-07-01T12:00:00Z', zone))).toEqual(['CEST', 'GMT+3']);
});

test('notifications stay in the tray when the icon’s badge is cleared', () => {
  device.notifications.set('call', { request: { content: { body: 'Your call is at 1:00 PM' } } });
  setIconBadge(2);
  expect(device.badge).toBe(Platform.OS === 'ios' ? 2 : 0);
  setIconBadge(0);
  expect([device.badge, device.notifications.size]).toEqual([0, 1]);
});

test('a plot’s PDF goes to the share sheet, and a sync does not take it away', async () => {
  const { pm, show } = await showDay();
  const plot = await pm.post(`/shows/${show.id}/plots`, { title: 'Headliner', items: [] });
  await renderApp(pm, `/shows/${show.id}/plots/${plot.id}`);
  await tap('Share PDF');
  await waitFor(() => expect(device.handedOver).toHaveLength(1));
  await dropLostCopies(async (ids) => ids);
  const file = new File(device.handedOver[0]);
  expect([file.name, file.textSync().slice(0, 5)]).toEqual(['Headliner rev 1.pdf', '%PDF-']);
});

test('a plot at full zoom on the largest tablet makes no bitmap near Android’s limit', async () => {
  const { pm, show } = await showDay();
  const items = [{ type: 'stage', label: '', x: 0.5, y: 0.5, width: 380, height: 280 }];
  const plot = await pm.post(`/shows/${show.id}/plots`, { title: 'Headliner', items });
  await renderApp(pm, `/shows/${show.id}/plots/${plot.id}`);
  await see('Audience');
  const [room] = screen.UNSAFE_getByType(Board).children;
  fireEvent(room, 'layout', { nativeEvent: { layout: { width: 1480, height: 1400 } } });
  for (let step = 0; step < 4; step++) await tap('Zoom in');

  const megabytes = screen
    .UNSAFE_getAllByType(Svg)
    .map(({ props }) => (props.width * props.height * PixelRatio.get() ** 2 * 4) / 1e6);
  expect(megabytes.filter((size) => size > 20)).toHaveLength(2);
  expect(Math.max(...megabytes)).toBeLessThan(40);
});

describe('a picked file', () => {
  async function upload(choice: string, content: string, asset: object) {
    const source = new File(Paths.cache, 'picked');
    source.write(content);
    device.picked = [{ uri: source.uri, ...asset }];
    const { pm, show } = await showDay();
    await renderApp(pm, `/shows/${show.id}/files`);
    await tap('Upload');
    await tap(choice);
    await see(/· Pat Morgan/);
    return (await pm.get(`/shows/${show.id}/files`)).items;
  }

  test.each(['Stage Plot.pdf', 'Rider [v2] A|B^ 100% #1 é.pdf'])(
    '%s is previewed and shared',
    async (name) => {
      await upload('Choose files', '%PDF-1.4 Page one', { name, mimeType: 'application/pdf' });
      await tap(name);
      await see(/Page one/);
      await tap('Share or save');
      await waitFor(() => expect(device.handedOver.map((uri) => new File(uri).name)).toEqual([name]));
    },
  );

  test('from the photo library is a JPEG', async () => {
    const files = await upload('Photo library', 'photo', { fileName: 'IMG_8.heic', mimeType: 'image/heic' });
    expect(files).toMatchObject([{ name: 'IMG_8.jpg', mimeType: 'image/jpeg' }]);
  });

  test('that cannot be converted is still uploaded', async () => {
    const files = await upload('Photo library', 'damaged', {
      fileName: 'IMG_8.heif',
      mimeType: 'image/heif',
    });
    expect(files).toMatchObject([{ name: 'IMG_8.heif', sizeBytes: 7 }]);
  });
});
