import type { Namespace } from 'socket.io';
import { socketIdsIn } from './direct-adapter';
import type { Signal } from './signals';

export function emit(sockets: Namespace, signal: Extract<Signal, { event: string }>): void {
  // socket.io would do a broadcast's work even when everyone is left out, as they are in a busy thread.
  const to =
    signal.type === 'emit-each' ? [...socketIdsIn(sockets.adapter, signal.to, signal.except)] : signal.to;
  if (to.length === 0) return;
  if (signal.type === 'emit') sockets.to(to).emit(signal.event, signal.payload);
  else
    for (const { payload, except } of signal.each) sockets.to(to).except(except).emit(signal.event, payload);
}
