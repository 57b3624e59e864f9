import { isDeepStrictEqual } from 'node:util';
import { tourCallsTied } from '@crew/core/crew/retied';
import type { TourCall } from '@crew/core/crew/schemas';
import { groupedBy } from '@crew/core/grouped-by';
import { callFinder } from '@crew/core/party/rules';
import type { PartyMember } from '@crew/core/party/schemas';
import type { Selectable } from 'kysely';
import type { LockedShow } from '../../access/show-locks';
import { publishToShow } from '../../realtime/publish';
import type { Tables } from '../../store/tables';
import { listAssignments } from '../calls/queries';
import { retieCalls } from '../calls/retime';
import { openSchedule, type OpenSchedule } from '../schedule/change';
import { assignCrew, tourCallColumns, unassign } from './assignments';
import { listCallRules, listParty } from './party-queries';

type CallOf = (person: PartyMember) => TourCall;

const SEAT_COLUMNS = ['id', 'memberId', 'role', 'partyRole', 'tourCallLabel', 'minutesBefore'] as const;
type Seat = Pick<Selectable<Tables['assignments']>, (typeof SEAT_COLUMNS)[number]>;

/** Gives those already on the day the party's role and call, except where the day has its own. */
async function updateSeats(
  open: OpenSchedule,
  seats: Seat[],
  party: Map<string, PartyMember>,
  callOf: CallOf,
  replaceDayCalls: boolean,
): Promise<void> {
  const { tx, show } = open;
  const changes = seats.flatMap((seat) => {
    const person = party.get(seat.memberId);
    if (!person) return [];
    const wanted = {
      partyRole: person.role,
      role: seat.role === seat.partyRole ? person.role : seat.role,
      ...((replaceDayCalls || seat.tourCallLabel !== null) && tourCallColumns(callOf(person))),
    };
    return isDeepStrictEqual({ ...seat }, { ...seat, ...wanted }) ? [] : { id: seat.id, wanted };
  });
  if (changes.length === 0) return;

  for (const [first, ...others] of groupedBy(changes, ({ wanted }) => JSON.stringify(wanted)).values()) {
    if (!first) continue;
    await tx.db
      .updateTable('assignments')
      .set((eb) => ({ ...first.wanted, version: eb('version', '+', 1) }))
      .where('id', 'in', [first.id, ...others.map(({ id }) => id)])
      .execute();
  }
  await retieCalls(open, tourCallsTied(await listAssignments(tx.db, show.id), open.items));
  await publishToShow(tx, show, ['crew']);
}

/**
 * Brings a coming day into line with its tour's party and calls. It works from what is stored, so it is harmless
 * to repeat, and two changes to a party end the same in whichever order they reach a day.
 */
export async function seatParty(locked: LockedShow, replaceDayCalls: boolean = false): Promise<void> {
  const { tx, show } = locked;
  if (!show.tourId || show.overAt <= tx.now) return;
  const party = new Map((await listParty(tx.db, show.tourId)).map((person) => [person.memberId, person]));
  const crew = await tx.db
    .selectFrom('assignments')
    .select(SEAT_COLUMNS)
    .where('showId', '=', show.id)
    .execute();
  for (const { id } of crew.filter((seat) => seat.partyRole !== null && !party.has(seat.memberId)))
    await unassign(locked, id);
  if (party.size === 0) return;

  const open = await openSchedule(locked);
  const callOf = callFinder(await listCallRules(tx.db, show.tourId));
  await updateSeats(open, crew, party, callOf, replaceDayCalls);
  if (show.status === 'cancelled') return;

  const absent = await tx.db
    .selectFrom('partyAbsences')
    .select('memberId')
    .where('showId', '=', show.id)
    .execute();
  const settled = new Set([...crew, ...absent].map(({ memberId }) => memberId));
  const joining = [...party.values()].filter(({ memberId }) => !settled.has(memberId));
  await assignCrew(
    open,
    joining.map((person) => ({ memberId: person.memberId, role: person.role, tourCall: callOf(person) })),
  );
}

/**
 * After a day's tour, date or status has changed. From one tour to another it changes party. A show that becomes
 * a one-off keeps everyone, as its own crew.
 */
export async function reseatParty(locked: LockedShow, formerTourId: string | null): Promise<void> {
  const { tx, show } = locked;
  if (show.tourId !== formerTourId) {
    await tx.db.deleteFrom('partyAbsences').where('showId', '=', show.id).execute();
    if (!show.tourId || !formerTourId) {
      await tx.db.updateTable('assignments').set({ partyRole: null }).where('showId', '=', show.id).execute();
    }
  }
  await seatParty(locked);
}
