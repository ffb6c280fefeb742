/** A Tuesday morning with no festival near it, so that no test depends on today's date. */
export const WEEKDAY = '2027-11-09T08:00:00Z';
/** Friday night and Sunday morning of that week, in every city. */
export const SABBATH = '2027-11-12T19:00:00Z';
export const AFTER_SABBATH = '2027-11-14T06:00:00Z';

/** Runs at the usual speed from wherever it is set. */
export class TestClock {
  private offset = 0;

  constructor(start: string | Date = WEEKDAY) {
    this.set(start);
  }

  now() {
    return new Date(Date.now() + this.offset);
  }

  set(time: string | Date) {
    this.offset = new Date(time).getTime() - Date.now();
  }

  advance(ms: number) {
    this.offset += ms;
  }
}
