import type { Namespace } from 'socket.io';
import type { Signal } from './signals';

function socketIdsIn({ adapter }: Namespace, rooms: string[], except: string[]): string[] {
  const leftOut = except.map((room) => adapter.rooms.get(room));
  const found: string[] = [];
  for (const room of rooms) {
    for (const socketId of adapter.rooms.get(room) ?? []) {
      if (!leftOut.some((socketIds) => socketIds?.has(socketId))) found.push(socketId);
    }
  }
  return found;
}

export function emit(sockets: Namespace, signal: Extract<Signal, { event: string }>): void {
  // socket.io would do a broadcast's work even when everyone is left out, as they are in a busy thread.
  const to = signal.type === 'emit-each' ? socketIdsIn(sockets, signal.to, signal.except) : signal.to;
  // To socket.io, no rooms means everyone.
  if (to.length === 0) return;
  if (signal.type === 'emit') sockets.to(to).emit(signal.event, signal.payload);
  else
    for (const { payload, except } of signal.each) sockets.to(to).except(except).emit(signal.event, payload);
}
