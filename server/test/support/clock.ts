// Seven weeks before the default show, which is then upcoming and too far off to be fetched ahead.
const AHEAD_OF_MACHINE = Date.parse('2027-01-20T18:00:00Z') - Date.now();

/** The time in a test that sets none. It runs from the same instant whatever the machine's date and hour. */
export const testNow = () => new Date(Date.now() + AHEAD_OF_MACHINE);

/** Follows `testNow`, or stands still once it has been set. */
export class TestClock {
  private stoppedAt?: number;
  private offset = 0;
  now = () => new Date((this.stoppedAt ?? testNow().getTime()) + this.offset);
  set(instant: string) {
    this.stoppedAt = Date.parse(instant);
    this.offset = 0;
  }
  advance({ days = 0, minutes = 0, seconds = 0 }) {
    this.offset += ((days * 24 * 60 + minutes) * 60 + seconds) * 1000;
  }
}
