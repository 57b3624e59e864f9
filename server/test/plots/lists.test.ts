import { readList } from '@crew/core/plots/read-list';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { expect, it } from 'vitest';
import { serverForFile } from '../support/vitest-server';
import { crewedShow } from '../timesheets/support';
import { MIXES, RIDER, SHAPES } from './band';

const server = await serverForFile();
const stage = { width: 12, depth: 8, unit: 'm' };

async function readPasted(pm, show, text) {
  const { body } = await pm.upload(
    `/shows/${show.id}/table-previews?holds=text`,
    'list.txt',
    text,
    'text/plain',
  );
  return readList(body.tabs[0], 'inputs');
}

async function band() {
  const crew = await crewedShow(server);
  const { lines: inputs } = await readPasted(crew.pm, crew.show, RIDER);
  const content = {
    title: 'Les Étoiles',
    items: SHAPES,
    stage,
    inputs,
    mixes: MIXES,
    contact: 'Renée +1 312 555 0142',
  };
  const plot = await crew.pm.post(`/shows/${crew.show.id}/plots`, content);
  return { ...crew, content, plot, path: `/plots/${plot.id}` };
}

async function pagesOf(answer) {
  expect(answer.headers.get('content-type')).toBe('application/pdf');
  const pdf = await getDocument({ data: new Uint8Array(await answer.arrayBuffer()), verbosity: 0 }).promise;
  const pages = [];
  for (let page = 1; page <= pdf.numPages; page++) {
    const { items } = await (await pdf.getPage(page)).getTextContent();
    pages.push(
      items
        .map((item) => ('str' in item ? item.str : ''))
        .join(' ')
        .replace(/\s+/g, ' '),
    );
  }
  return pages;
}

it('reads a pasted list the same however its cells are separated', async () => {
  const { pm, show } = await crewedShow(server);
  const rows = [
    ['Ch', 'Source', 'Mic', '48V'],
    ['1', 'Kick in', 'Beta 91A', 'yes'],
    ['2', 'Snare', 'SM57', 'no'],
  ];
  for (const separator of ['\t', ',', ';', ' | ', '    ']) {
    const text = ['Inputs', '', ...rows.map((row) => row.join(separator))].join('\r\n');
    expect((await readPasted(pm, show, text)).lines, separator).toEqual([
      { channel: '1', source: 'Kick in', mic: 'Beta 91A', stand: '', phantom: true, note: '' },
      { channel: '2', source: 'Snare', mic: 'SM57', stand: '', phantom: false, note: '' },
    ]);
  }
});

it('keeps the lists, the size and the contact when a program saves only shapes', async () => {
  const { pm, plot, path, content } = await band();
  expect(plot).toMatchObject(content);
  expect(plot.inputs).toHaveLength(32);
  const items = [{ type: 'mic', label: 'Lead', x: 0.5, y: 0.5, rotation: 0 }];
  expect(await pm.patch(path, { version: 1, items })).toMatchObject({ ...content, items, version: 2 });

  const tooMany = await pm.attempt('PATCH', path, { version: 2, inputs: Array(129).fill({ channel: '1' }) });
  expect(tooMany).toMatchObject({ status: 422, body: { message: expect.stringContaining('128 lines') } });
  expect((await pm.attempt('PATCH', path, { version: 1, mixes: [] })).status).toBe(409);
  expect(await pm.patch(path, { version: 2, mixes: [], stage: null })).toMatchObject({
    inputs: content.inputs,
    mixes: [],
    stage: null,
  });
});

it('prints the drawing, the lists, the contact and the revision, for crew and for a guest', async () => {
  const { pm, sam, show, plot, path } = await band();
  const [drawing, lists, ...more] = await pagesOf(await sam.fetch('GET', `${path}/pdf`));
  expect(more).toEqual([]);
  for (const words of [
    'Les Étoiles',
    'Contact: Renée +1 312 555 0142',
    '12 m wide × 8 m deep',
    'Drum riser',
    'M3',
  ])
    expect(drawing).toContain(words);
  expect(drawing).toMatch(/Revision 1, \w+ \w+ \d+,? \d{4}/);
  expect(drawing).not.toContain('print reliably');
  for (const words of ['5 Hi-hat KM 184 Boom 48 V', '28 Vocal Łukasz', '30 Vocal Дарья', '6 Drums IEM'])
    expect(lists).toContain(words);

  const { url } = await pm.post(`/shows/${show.id}/guest-links`, { plotIds: [plot.id] });
  expect(await (await fetch(url)).text()).toContain(`/plots/${plot.id}/pdf`);
  expect((await pagesOf(await fetch(`${url}${path}/pdf`)))[0]).toContain('Contact: Renée [number hidden]');

  await pm.patch(path, { version: 1, title: '東京' });
  expect((await pagesOf(await sam.fetch('GET', `${path}/pdf`)))[0]).toMatch(/Revision 2.*print reliably/);
});

it('prints every line and label of the fullest plot', async () => {
  const { pm, show } = await crewedShow(server);
  const items = Array.from({ length: 200 }, (_, index) => ({
    type: 'mic',
    x: 0.5,
    y: 0.5,
    label: `Piled${index}x`,
  }));
  const inputs = Array.from({ length: 128 }, (_, index) => ({
    channel: `${index + 1}`,
    source: `Line${index}x`,
    note: 'long note '.repeat(20),
  }));
  const { id } = await pm.post(`/shows/${show.id}/plots`, { title: 'Full', items, inputs });
  const text = (await pagesOf(await pm.fetch('GET', `/plots/${id}/pdf`))).join(' ');
  const words = [...items.map(({ label }) => label), ...inputs.map(({ source }) => source)];
  expect(words.filter((word) => !text.includes(word))).toEqual([]);
});

it('lets a day take its own copy of the tour’s plot, on its guest link too', async () => {
  const pm = await server.owner();
  const { id: tourId } = await pm.post('/tours', {
    name: 'Spring',
    startDate: '2027-03-01',
    endDate: '2027-03-31',
  });
  const [day, other] = [await pm.createShow({ tourId }), await pm.createShow({ tourId, date: '2027-03-13' })];
  const titlesOn = async ({ id }) => (await pm.get(`/shows/${id}/plots`)).items.map(({ title }) => title);
  const shared = await pm.post(`/shows/${day.id}/plots`, { title: 'Band', wholeTour: true });
  const linkOf = async ({ id }) => (await pm.post(`/shows/${id}/guest-links`, { plotIds: [shared.id] })).url;
  const [link, otherLink] = [await linkOf(day), await linkOf(other)];

  const take = () =>
    pm.attempt('POST', `/shows/${day.id}/plots`, { title: 'Small stage', replacesId: shared.id });
  const { body: copy } = await take();
  expect((await take()).status).toBe(422);
  expect([await titlesOn(day), await titlesOn(other)]).toEqual([['Small stage'], ['Band']]);
  const page = await (await fetch(link)).text();
  expect([page.includes(copy.id), page.includes(shared.id)]).toEqual([true, false]);
  expect((await fetch(`${link}/plots/${copy.id}`)).status).toBe(200);
  expect((await fetch(`${otherLink}/plots/${copy.id}`)).status).toBe(404);

  await pm.delete(`/plots/${copy.id}`);
  expect(await titlesOn(day)).toEqual(['Band']);
  const { body: second } = await take();
  await pm.put(`/plots/${shared.id}/home`, { showId: day.id, wholeTour: false });
  expect((await titlesOn(day)).sort()).toEqual(['Band', 'Small stage']);
  expect((await pm.get(`/plots/${second.id}`)).replacesId).toBeNull();
});
