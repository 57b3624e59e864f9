import type { Socket as Stream } from 'node:net';
import type { Namespace } from 'socket.io';
import { Adapter, type BroadcastOptions, type Room, type SocketId } from 'socket.io-adapter';
import type { Connection } from './readers';

/** How socket.io's protocol starts an event of the main namespace that asks for no answer. JSON follows. */
const EVENT = '42';

/** One whole text frame from a server, by RFC 6455, section 5.2. */
function textFrame(text: string): Buffer {
  const size = Buffer.byteLength(text);
  const lengthBytes = size < 126 ? 0 : size < 65_536 ? 2 : 8;
  const frame = Buffer.allocUnsafe(2 + lengthBytes + size);
  frame[0] = 0x81;
  frame[1] = lengthBytes === 0 ? size : lengthBytes === 2 ? 126 : 127;
  if (lengthBytes === 2) frame.writeUInt16BE(size, 2);
  if (lengthBytes === 8) frame.writeBigUInt64BE(BigInt(size), 2);
  frame.write(text, 2 + lengthBytes);
  return frame;
}

/** The stream under a connection that began as a WebSocket. */
class Line {
  private readonly stream: Stream;

  constructor(private readonly connection: Connection) {
    this.stream = connection.request.socket;
  }

  /** Declines while anything waits in socket.io or in the stream, so a frame never overtakes or piles up. */
  write(frame: Buffer): boolean {
    const { connection, stream } = this;
    if (connection.readyState !== 'open' || !connection.transport.writable) return false;
    if (!stream.writable || stream.writableLength > 0) return false;
    stream.write(frame);
    return true;
  }
}

/**
 * Builds a broadcast's frame once and writes it straight to each idle WebSocket. Any other socket, whether it is
 * polling, slow or closing, is left to socket.io, where `Readers` counts what waits for it. It serves what
 * signals ask for: events that hold plain JSON, to named rooms.
 */
export class DirectAdapter extends Adapter {
  private readonly lines = new Map<SocketId, Line>();

  constructor(namespace: Namespace) {
    super(namespace);
    namespace.on('connection', ({ id, conn }) => {
      // The request of a connection that began by polling is not the one that carries its WebSocket.
      if (conn.transport.name === 'websocket' && !conn.upgraded) this.lines.set(id, new Line(conn));
    });
  }

  override delAll(id: SocketId): void {
    this.lines.delete(id);
    super.delAll(id);
  }

  override broadcast(packet: { data: unknown[] }, options: BroadcastOptions): void {
    const frame = textFrame(EVENT + JSON.stringify(packet.data));
    // Each socket is in a room that is named by its id.
    const rooms = new Set<Room>();
    for (const id of socketIdsIn(this, options.rooms, options.except ?? [])) {
      if (!this.lines.get(id)?.write(frame)) rooms.add(id);
    }
    if (rooms.size > 0) super.broadcast(packet, { rooms, flags: options.flags });
  }
}

export function socketIdsIn(adapter: Adapter, rooms: Iterable<Room>, except: Iterable<Room>): Set<SocketId> {
  const leftOut = [...except].map((room) => adapter.rooms.get(room));
  const found = new Set<SocketId>();
  for (const room of rooms) {
    for (const id of adapter.rooms.get(room) ?? []) {
      if (!leftOut.some((ids) => ids?.has(id))) found.add(id);
    }
  }
  return found;
}
