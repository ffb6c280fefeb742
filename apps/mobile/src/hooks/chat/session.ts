import { randomId } from '@kosher/crypto/random-id';
import { Observable } from '@kosher/sdk/observable';
import { SharedService } from '@kosher/sdk/tabs/shared-service';
import { joinTabs, type Tabs } from '../../platform/tabs';
import type { ChatService, RunningService } from './service';

/** This tab's hold on an account's chats. It queues for the lock, and runs the messenger when its turn comes. */
export class ChatSession {
  readonly shared: SharedService<ChatService>;
  /** Why this tab could not start the messenger. */
  readonly failure = new Observable<unknown>(null);
  private readonly tabs: Tabs;
  private readonly ended = new AbortController();

  constructor(
    userId: string,
    private readonly start: () => Promise<RunningService>,
  ) {
    this.tabs = joinTabs(`chats/${userId}`);
    this.shared = new SharedService(this.tabs, randomId());
    // A tab that took over after a wipe would make the account a new device.
    this.shared.on('wiped', () => this.ended.abort());
    this.queue();
  }

  readonly queue = () => {
    this.failure.set(null);
    this.tabs.whenAlone(this.ended.signal, () => this.run()).catch((error: unknown) => this.failure.set(error));
  };

  close() {
    this.ended.abort();
    this.shared.close();
    this.tabs.close();
  }

  private async run() {
    const ended = new Promise((resolve) => this.ended.signal.addEventListener('abort', resolve));
    const running = await this.start();
    this.shared.own(running.service);
    await ended;
    await running.stop();
  }
}
