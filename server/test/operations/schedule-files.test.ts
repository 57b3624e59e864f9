import { test } from 'vitest';
import { ShowDay } from '../schedule/show-day';
import { expectBombsRefused } from '../schedule-files/bombs';
import { Command, installationForTest } from '../support/process';

test('the built server outlives a workbook that takes all memory', { timeout: 90_000 }, async () => {
  const command = await Command.serve((await installationForTest()).env);
  await expectBombsRefused(await ShowDay.create(command));
});
