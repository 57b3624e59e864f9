import type { Context } from '../../context';
import type { SocketHandlers } from '../../realtime/events';

export function talkbackEvents(_context: Context): SocketHandlers {
  return {};
}
