import type { Offer } from './offer';

export interface Negotiated {
  answer: string;
  /** What `close` takes. */
  handle: string;
}

/** Carries the sound and picture. It decides nothing: only the API talks to it, after checking who is asking. */
export interface MediaServer {
  publish(feedId: string, offer: Offer): Promise<Negotiated>;
  play(feedId: string, offer: Offer): Promise<Negotiated>;
  /** Closing a feed also closes its viewers. A session that has already gone is no error. */
  close(handle: string): Promise<void>;
  shutDown(): Promise<void>;
}
