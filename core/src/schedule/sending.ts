import { isTemporary, Refusal } from '../refusal';
import { RUN_LIMIT, type EditRun } from './edit-runs';

/** Keeps a call short on a weak link. What is left over follows at once. */
const RUN_CHARACTERS = 30_000;

function firstRun<Edit>(edits: Edit[]): Edit[] {
  let characters = 0;
  const fits = (edit: Edit, at: number): boolean =>
    (characters += JSON.stringify(edit).length) <= RUN_CHARACTERS || at === 0;
  return edits.slice(0, RUN_LIMIT).filter(fits);
}

/** The outbox's `sendTogether` for schedule edits, given the call that posts a run. */
export async function sendEditRun<Edit>(
  edits: Edit[],
  post: (run: Edit[]) => Promise<EditRun>,
): Promise<(Refusal | null)[]> {
  try {
    const { refusals } = await post(firstRun(edits));
    return refusals.map((refusal) => refusal && new Refusal(refusal.status, refusal.message));
  } catch (error) {
    if (edits.length === 1 || isTemporary(error)) throw error;
    // The fault may be any one edit's, which must not stop the others.
    return sendEditRun(edits.slice(0, 1), post);
  }
}
