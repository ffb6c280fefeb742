import { ACKNOWLEDGE_EVERY_MS, chatEvents, MAIL_SLICE } from '@kosher/types/chat';
import type { Workshop } from './workshop';

/** Tells the server what is stored here. One that is lost only brings its envelope again. */
export class Acknowledgements {
  private readonly gathered: number[] = [];
  private pausing = false;

  constructor(private readonly shop: Workshop) {}

  /** The first goes at once, so that a lone message is marked without delay. Those that follow it share a packet. */
  soon(positions: number[]) {
    this.gathered.push(...positions);
    if (this.pausing || this.gathered.length === 0) return;
    this.pausing = true;
    this.shop.inBackground(() => this.now());
    this.shop.after('acknowledge', ACKNOWLEDGE_EVERY_MS, () => {
      this.pausing = false;
      this.soon([]);
    });
  }

  async now(positions: number[] = []) {
    const due = [...this.gathered.splice(0), ...positions];
    while (due.length > 0) {
      this.shop.requireOnline();
      await this.shop.client.realtime.request(chatEvents.acknowledge, { positions: due.splice(0, MAIL_SLICE) });
    }
  }
}
