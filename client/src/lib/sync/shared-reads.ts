import { ANSWER_HEADER } from '@crew/core/answer-header';
import { KEPT_READS, listAfter, READS_PER_CALL, readsAsked, type Read } from '@crew/core/reads/kept-list';
import type { ReadAnswer } from '@crew/core/reads/routes';
import { Refusal } from '@crew/core/refusal';
import type { Reply } from '@/lib/sync/answer';
import { call, shareReadsThrough } from '@/lib/sync/api';

/** Reads that are asked for within this time of the first go with it. */
const GATHER_MS = 20;
/** Longer than for one read, so that a first sync also ends on a very weak link. */
const TIMEOUT_MS = 30_000;

type Answers = Map<string, ReadAnswer | undefined>;

/**
 * Sends many reads in one call, which brings only the answers that differ from those held here. A held answer is
 * used only when a call that began after the read was asked has confirmed it, so it is as fresh as any other.
 */
class SharedReads {
  /** In memory alone: the device's copy already has their contents, and forgets what it must. */
  private readonly held: Answers = new Map();
  /** The reads that the server remembers for this device. */
  private list: { id?: string; reads: Read[] } = { reads: [] };
  private gathering: { paths: Set<string>; answers: Promise<Answers> } | undefined;
  private underWay = new AbortController();

  /** For when the link has gone, and calls that are under way may be lost on it. */
  startAgain(): void {
    this.underWay.abort();
    this.underWay = new AbortController();
  }

  /** Undefined for a read that must be made alone. */
  async read(path: string): Promise<Reply | undefined> {
    if (!this.gathering || this.gathering.paths.size >= READS_PER_CALL) {
      const paths = new Set<string>();
      const answers = new Promise((gathered) => setTimeout(gathered, GATHER_MS)).then(() => {
        if (this.gathering?.paths === paths) this.gathering = undefined;
        return this.ask(paths).catch(askAloneIfRefused);
      });
      this.gathering = { paths, answers };
    }
    this.gathering.paths.add(path);
    const answer = (await this.gathering.answers).get(path);
    return answer && { ...answer, headers: { [ANSWER_HEADER]: 'GET' } };
  }

  private async ask(paths: Set<string>): Promise<Answers> {
    const { list } = this;
    // Taken now, since another call may replace them before this one is answered.
    const answers: Answers = new Map([...paths].map((path) => [path, this.held.get(path)]));
    const tagged = (path: string): Read => ({ path, tag: answers.get(path)?.tag });
    const unlisted = new Set(paths);
    const again = list.reads
      .map(({ path, tag }) => (tag === tagged(path).tag && unlisted.delete(path) ? '1' : '0'))
      .join('');
    const reads = [...unlisted].map(tagged);

    const { signal } = this.underWay;
    const body = { listId: list.id, again, reads };
    const reply = await call('POST /reads', { body }, { signal, timeout: TIMEOUT_MS }).catch(
      (error: unknown) => {
        if (!signal.aborted) throw error;
      },
    );
    if (!reply) return this.ask(paths);
    const { listId, changed } = reply;
    if (!listId) {
      if (this.list === list) this.list = { reads: [] };
      return this.ask(paths);
    }

    for (const { path, answer } of changed) answers.set(path, answer);
    const answered = readsAsked(list.reads, again, reads).map(({ path }) => tagged(path));
    const next = { id: listId, reads: listAfter(list.reads, answered) };
    // Of two calls that crossed, the longer list saves more next time.
    if (next.reads.length >= this.list.reads.length) this.list = next;
    this.hold(answers);
    return answers;
  }

  private hold(answers: Answers): void {
    for (const [path, answer] of answers) {
      this.held.delete(path);
      this.held.set(path, answer);
    }
    for (const path of [...this.held.keys()].slice(0, -KEPT_READS)) this.held.delete(path);
  }
}

function askAloneIfRefused(error: unknown): Answers {
  if (error instanceof Refusal) return new Map();
  throw error;
}

let reads = new SharedReads();
const always = (): boolean => true;
let isCatchingUp = always;

/** For an account that is being opened. Its first screen's reads share their calls as soon as `mayShare` says so. */
export function openSharedReads(mayShare: () => boolean): void {
  reads = new SharedReads();
  shareReadsThrough((path) => (mayShare() && isCatchingUp() ? reads.read(path) : undefined));
}

/** At other times a read goes alone, and waits for no other. Returns a function that lifts the condition. */
export function shareReadsOnlyWhile(condition: () => boolean): () => void {
  isCatchingUp = condition;
  return () => (isCatchingUp = always);
}

export const restartSharedReads = (): void => reads.startAgain();
