import { button, field } from './support/controls';
import { expect, test } from './support/test';

test('a headcount call takes a fixed time, and says when the code will have closed', async ({
  server,
  open,
}) => {
  const pm = await server.owner();
  const show = await pm.createShow({ date: '2027-01-20' });
  const page = await open(pm, `/shows/${show.id}/crew`);
  await button(page, 'Day pass').click();
  await button(page, 'Add a headcount call').click();
  await field(page, 'How many').fill('6');
  await field(page, 'Call time').fill('12:30a +1');
  await button(page, 'Save').click();
  await expect(page.getByTestId('headcount').last()).toContainText(/12:30.*Fixed time.*stops admitting/s);
});
