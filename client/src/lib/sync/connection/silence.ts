import { MINUTE_MS } from '@crew/core/time/dates';
import { noteServerSilent } from '.';

/** After this long with no sign of the server, it is asked something that it can answer at once. */
const PROBE_AFTER_MS = 1_200;
const PROBE_WAIT_MS = 1_400;
const LONGEST_PROBE_WAIT_MS = 12_000;

type Probe = (signal: AbortSignal) => void;

let probe: Probe | undefined;
let awaited = 0;
let silence: { since: number; end: () => void } | undefined;
/** The longest recent silence that the server ended. A link that has been this slow may be so again. */
let slowest = { ms: 0, at: 0 };

export function probeSilenceWith(given: Probe): void {
  probe = given;
}

const recentSlowest = (): number => (Date.now() - slowest.at < MINUTE_MS ? slowest.ms : 0);

/** Two timers in turn, so that a device that was asleep or busy still gives the probe its time. */
function timeSilence(): void {
  const probing = new AbortController();
  let timer = setTimeout(() => {
    probe?.(probing.signal);
    const wait = Math.min(
      Math.max(PROBE_WAIT_MS, 2 * recentSlowest() - PROBE_AFTER_MS),
      LONGEST_PROBE_WAIT_MS,
    );
    timer = setTimeout(noteServerSilent, wait);
  }, PROBE_AFTER_MS);
  function end(): void {
    clearTimeout(timer);
    probing.abort();
    silence = undefined;
  }
  silence = { since: Date.now(), end };
}

/** Part of an answer has arrived, or part of an upload has left. */
export function noteSignOfLife(): void {
  if (!silence) return;
  const ms = Date.now() - silence.since;
  if (ms >= recentSlowest()) slowest = { ms, at: Date.now() };
  silence.end();
  timeSilence();
}

/** Says Offline if the server stays silent while this is awaited. The call goes on, and may still succeed. */
export function watchingSilence<Result>(answer: Promise<Result>): Promise<Result> {
  awaited += 1;
  if (!silence) timeSilence();
  return answer.finally(() => {
    awaited -= 1;
    if (awaited === 0) silence?.end();
  });
}
