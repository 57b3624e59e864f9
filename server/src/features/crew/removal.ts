import type { Tx } from '../../store/store';

/** Takes a member who is being removed off every show. */
export async function unassignEverywhere(tx: Tx, memberId: string): Promise<void> {
  await tx.db.deleteFrom('assignments').where('memberId', '=', memberId).execute();
}

/** An invited member who was already assigned has accepted, and now counts as crew on those shows. */
export async function joinAssignedShows(_tx: Tx, _memberId: string): Promise<void> {}
