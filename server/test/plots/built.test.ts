import { expect, it } from 'vitest';
import { Command, installationForTest } from '../support/process';

it('the built server has the fonts and tables that a PDF needs', async () => {
  const server = await Command.serve((await installationForTest()).env);
  const pm = await server.owner();
  const show = await pm.createShow();
  const { id } = await pm.post(`/shows/${show.id}/plots`, { title: 'Les Étoiles' });
  expect(await (await pm.fetch('GET', `/plots/${id}/pdf`)).text()).toMatch(/^%PDF.*DejaVuSans/s);
});
