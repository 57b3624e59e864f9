import { afterEach, expect, jest, test } from '@jest/globals';
import { notifyManager, useQuery } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { afterFirstFrame, holdUntilFirstFrame, noteFirstRender } from '@/lib/helpers/first-frame';
import { queryClient } from '@/lib/sync/queries';
import { declareQuery, TRANSIENT } from '@/lib/sync/queries/declaration';

afterEach(() => queryClient.clear());

/** A parent that reads the data alone, and hands the rest to a sheet that has not been drawn yet. */
function renderParent(queryFn) {
  const seen = { renders: 0 };
  const { result } = renderHook(() => {
    seen.renders += 1;
    const query = useQuery({ ...declareQuery(['note'], TRANSIENT), queryFn }, queryClient);
    return { data: query.data, query };
  });
  return { result, seen };
}

test('a failure reaches a sheet that is the first to read it', async () => {
  const { result, seen } = renderParent(() => Promise.reject(new Error('No answer')));
  await waitFor(() => expect(seen.renders).toBeGreaterThan(1));
  expect(result.current.query.error?.message).toBe('No answer');
});

test('fetching the same data again draws nothing', async () => {
  queryClient.setQueryData(['note'], 'Dock B');
  const { seen } = renderParent(() => Promise.resolve('Dock B'));
  const { renders } = seen;
  await act(async () => {
    await queryClient.refetchQueries();
    await new Promise((resolve) => notifyManager.schedule(resolve));
  });
  expect(seen.renders).toBe(renders);
});

test('what waits for the first frame runs in order, also in a window that never paints', async () => {
  const frames = jest.spyOn(globalThis, 'requestAnimationFrame').mockReturnValue(0);
  const ran = [];
  holdUntilFirstFrame();
  for (const name of ['rules', 'call']) afterFirstFrame(() => ran.push(name));
  noteFirstRender();
  expect(ran).toEqual([]);
  await waitFor(() => expect(ran).toEqual(['rules', 'call']), { timeout: 10_000 });
  afterFirstFrame(() => ran.push('later'));
  expect(ran).toEqual(['rules', 'call', 'later']);
  frames.mockRestore();
});
