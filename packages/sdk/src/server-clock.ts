/** The server's time as this device last heard it. A phone's own clock may be far off. */
export class ServerClock {
  private offsetMs = 0;

  now(): number {
    return Date.now() + this.offsetMs;
  }

  learn(serverNow: number): void {
    this.offsetMs = serverNow - Date.now();
  }
}
