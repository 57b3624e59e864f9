import { ANSWER_HEADER } from '@crew/core/answer-header';
import { READS_PER_CALL } from '@crew/core/reads/limits';
import type { ReadAnswer } from '@crew/core/reads/routes';
import { Refusal } from '@crew/core/refusal';
import type { Reply } from '@/lib/sync/answer';
import { call, shareReadsThrough } from '@/lib/sync/api';

/** Reads that are asked for within this time of the first go with it. */
const GATHER_MS = 20;
/** Longer than for one read, so that a first sync also ends on a very weak link. */
const TIMEOUT_MS = 30_000;

type Answers = (ReadAnswer | null)[];

/** Sends the reads that start together in one call. */
class SharedReads {
  private gathering: { paths: string[]; answers: Promise<Answers> } | undefined;
  private underWay = new AbortController();

  /** For when the link has gone, and calls that are under way may be lost on it. */
  startAgain(): void {
    this.underWay.abort();
    this.underWay = new AbortController();
  }

  /** Undefined for a read that must be made alone. */
  async read(path: string): Promise<Reply | undefined> {
    if (!this.gathering || this.gathering.paths.length >= READS_PER_CALL) {
      const paths: string[] = [];
      const answers = new Promise((gathered) => setTimeout(gathered, GATHER_MS)).then(() => {
        if (this.gathering?.paths === paths) this.gathering = undefined;
        return this.ask(paths);
      });
      this.gathering = { paths, answers };
    }
    const { paths, answers } = this.gathering;
    if (!paths.includes(path)) paths.push(path);
    const answer = (await answers)[paths.indexOf(path)];
    return answer ? { ...answer, headers: { [ANSWER_HEADER]: 'GET' } } : undefined;
  }

  private async ask(paths: string[]): Promise<Answers> {
    const { signal } = this.underWay;
    try {
      return (await call('POST /reads', { body: { paths } }, { signal, timeout: TIMEOUT_MS })).answers;
    } catch (error) {
      if (signal.aborted) return this.ask(paths);
      if (error instanceof Refusal) return [];
      throw error;
    }
  }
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
