import type { GroupInput, ThreadSummary } from '@crew/core/talkback/threads';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useChangeIds } from '@/lib/helpers/forms';
import { findOrStartThread } from '@/lib/subjects/talkback/groups';

/** Opens the thread with these people, starting it if need be. `onOpen` closes the sheet that asked. */
export function useStartThread(onOpen: () => void): UseMutationResult<ThreadSummary, Error, GroupInput> {
  const navigation = useNavigation();
  const named = useChangeIds();
  return useMutation({
    mutationFn: (input: GroupInput) => findOrStartThread(named(input)),
    onSuccess({ id: threadId }) {
      onOpen();
      navigation.dispatch(StackActions.push('Thread', { threadId }));
    },
  });
}
