export interface Line {
  readonly connected: boolean;
}

/**
 * What the sockets of this process are attending to. A sweep renews a deadline in the database for each, so the
 * deadline passes by itself when a socket drops or the process dies, and needs no timer on a sleeping phone.
 */
export class Attendance<Subject> {
  private readonly subjects = new Map<Line, Subject>();

  record(line: Line, subject: Subject): void {
    this.subjects.set(line, subject);
  }

  forget(done: (subject: Subject) => boolean): void {
    for (const [line, subject] of this.subjects) if (!line.connected || done(subject)) this.subjects.delete(line);
  }

  present(): Subject[] {
    this.forget(() => false);
    return [...this.subjects.values()];
  }
}
