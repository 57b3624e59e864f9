import { minutesBetween } from '../time/instants';
import { wasDeliveredLate } from './rules';
import type { Message } from './schemas';

/** A run shows its latest time, which must not make an old "On my way" look fresh. */
const RUN_MINUTES = 10;

export interface Folding<Listed> {
  /** These keep their own line, and the run carries on past them. */
  isOwn(message: Listed): boolean;
  /** These keep their own line, and end the run. */
  standsAlone(message: Listed): boolean;
  /** A new run starts here, as it does under a divider. */
  startsAfresh(message: Listed, first: Listed): boolean;
}

function repeats(message: Message, first: Message): boolean {
  return (
    message.kind === 'quick' &&
    message.body === first.body &&
    message.replyToId === first.replyToId &&
    minutesBetween(first.createdAt, message.createdAt) <= RUN_MINUTES
  );
}

/** A thread's lines. Each holds one message, or a run of the same quick reply from other people. */
export function foldQuickReplies<Listed extends Message>(
  messages: Listed[],
  { isOwn, standsAlone, startsAfresh }: Folding<Listed>,
): [Listed, ...Listed[]][] {
  const lines: [Listed, ...Listed[]][] = [];
  let run: [Listed, ...Listed[]] | undefined;
  for (const message of messages) {
    const folds =
      message.kind === 'quick' && !message.pinned && !standsAlone(message) && !wasDeliveredLate(message);
    if (!folds || (run && (!repeats(message, run[0]) || startsAfresh(message, run[0])))) run = undefined;
    if (!folds || isOwn(message)) lines.push([message]);
    else if (run) run.push(message);
    else lines.push((run = [message]));
  }
  return lines;
}
