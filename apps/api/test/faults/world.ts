// One seed of the fault simulation: two friends on real sdk clients, and a script of sends and faults.
// The seed fixes the script. Timing is real, so two runs of a seed interleave differently.
import { setTimeout as sleep } from 'node:timers/promises';
import type { ChatMessage } from '@kosher/sdk/chat/types';
import { CodedError } from '@kosher/types/errors';
import fc from 'fast-check';
import { anotherSession, restoreDevice, textOf } from '../support/chatters';
import { makeFriends } from '../support/members';
import { unreliableChatter, unreliableDevice, type Unreliable } from '../support/unreliable';
import { until } from '../support/until';

const MOST_DEVICES = 2;
const PATIENCE_MS = 180_000;

/** How often each fault strikes, against 100 for a step without one. */
const FAULTS = {
  none: 100,
  dropSocket: 6,
  loseAnswer: 6,
  loseAcknowledgement: 4,
  losePush: 3,
  killClient: 8,
  addDevice: 2,
  revokeDevice: 1,
  wipeDevice: 1,
};
type Fault = keyof typeof FAULTS;

const step = fc.record({
  fault: fc.oneof(
    ...Object.entries(FAULTS).map(([name, weight]) => ({ arbitrary: fc.constant(name as Fault), weight })),
  ),
  person: fc.constantFrom(0, 1),
  device: fc.nat(MOST_DEVICES - 1),
  writes: fc.nat(5),
  pauseMs: fc.nat(30),
});

// Neighbouring seeds start the generator in much the same state, so they are spread first.
const scriptOf = (seed: number, steps: number) =>
  fc.sample(fc.noBias(step), { seed: Math.imul(seed, 0x9e3779b1), numRuns: steps });

type Person = { member: Awaited<ReturnType<typeof unreliableChatter>>['member']; devices: Unreliable[] };

/** Keeps trying while the server is down. */
async function patiently<Result>(work: () => Promise<Result>): Promise<Result> {
  const attempt = () =>
    work().then(
      (result) => ({ result }),
      (error) => (error instanceof CodedError && error.temporary ? sleep(200, null) : Promise.reject(error)),
    );
  return ((await until(attempt, PATIENCE_MS)) as { result: Result }).result;
}

export class World {
  readonly tally: Record<string, number> = {};
  private readonly problems = new Set<string>();
  /** What the app was told is queued, in order, by the device that wrote it. */
  private readonly written: { text: string; deviceId: string; required: boolean }[] = [];

  private constructor(
    private readonly seed: number,
    private readonly people: [Person, Person],
  ) {}

  static async create(server: { url: string }, seed: number) {
    const [first, second] = await Promise.all([unreliableChatter(server), unreliableChatter(server)]);
    await makeFriends(first.member, second.member);
    const personOf = ({ member, device }: typeof first) => ({ member, devices: [device] });
    return new World(seed, [personOf(first), personOf(second)]);
  }

  async play(messages: number, onStep: () => void) {
    for (const [count, next] of scriptOf(this.seed, messages).entries()) {
      const person = this.people[next.person];
      await this.revive(person);
      const at = next.device % person.devices.length;
      await this.strike(next.fault, person, at, next.writes);
      await this.write(person, at, `message ${count}`);
      onStep();
      await sleep(next.pauseMs);
    }
  }

  /** Lets everything settle with no more faults. Gives what is wrong on any device, or in either vault. */
  async judge(): Promise<string[]> {
    for (const person of this.people) {
      for (const { faults } of person.devices) Object.assign(faults, { writesToLive: Infinity, lostPushes: 0 });
      await this.revive(person);
      for (const device of person.devices) await device.goOnline();
    }
    for (const person of this.people) for (const device of person.devices) await this.settle(person, device);
    let agreed: string | undefined;
    for (const person of this.people) {
      for (const device of [...person.devices, await restoreDevice(person.member)]) {
        const history = await this.historyOn(person, device);
        this.inspect(history);
        this.watchForUnreadable(device);
        agreed ??= history.map(textOf).join();
        if (history.map(textOf).join() !== agreed) this.problems.add('two devices disagree');
      }
    }
    return [...this.problems].map((problem) => `seed ${this.seed}: ${problem}`);
  }

  private peerOf = (person: Person) => this.people[person === this.people[0] ? 1 : 0].member;

  private async historyOn(
    person: Person,
    device: Pick<Unreliable, 'history' | 'goOffline' | 'goOnline' | 'find' | 'say'>,
  ) {
    const marker = await this.closingMessage();
    // Only the last push of all can be lost without a later one showing the gap. A reconnection fetches it.
    device.goOffline();
    await device.goOnline();
    await until(() => device.find(this.peerOf(person), marker), PATIENCE_MS);
    return (await device.history(this.peerOf(person))).filter(({ id }) => id !== marker);
  }

  private closing?: Promise<string>;

  /** Mailboxes keep their order, so a device that has this has been through all that came before. */
  private closingMessage() {
    const [person] = this.people;
    const say = async () => (await (person.devices[0] as Unreliable).say(this.peerOf(person), 'the end')).id;
    return (this.closing ??= say());
  }

  private inspect(history: ChatMessage[]) {
    const texts = history.map(textOf);
    const places = new Map<string, number>();
    for (const { text, deviceId, required } of this.written) {
      const at = texts.indexOf(text);
      if (at === -1 && required) this.problems.add(`${text} is lost`);
      if (at === -1) continue;
      if (at < (places.get(deviceId) ?? -1)) this.problems.add(`${text} is out of order`);
      places.set(deviceId, at);
    }
    if (new Set(texts).size !== texts.length) this.problems.add('a message is doubled');
    if (history.some(({ seq }) => seq === null)) this.problems.add('a message never left');
  }

  /** A resend would hide a broken lane, so a message that was ever awaited counts as unreadable. */
  private watchForUnreadable({ changes }: Pick<Unreliable, 'changes'>) {
    const shown = changes.flatMap((change) => (change.type === 'messages' ? change.upserted : []));
    if (shown.some(({ content }) => content.kind === 'waiting')) this.problems.add('a message was unreadable');
  }

  private async write(person: Person, at: number, text: string) {
    const device = person.devices[at % person.devices.length] as Unreliable;
    const queued = await device.queue(this.peerOf(person), text).catch((error) => {
      if (!device.faults.dead) throw error;
    });
    if (queued) return void this.written.push({ text, deviceId: device.deviceId(), required: true });
    // It died before the message was stored, so the user writes it again.
    await this.revive(person);
    await this.write(person, at, text);
  }

  private async revive(person: Person) {
    for (const [at, device] of person.devices.entries()) {
      if (!device.faults.dead) continue;
      person.devices[at] = await device.restart();
      this.watchForUnreadable(device);
    }
  }

  private async settle(person: Person, device: Unreliable) {
    const { actions, notices } = device.identity;
    await until(async () => {
      // The vault's keys are never stored, so an interrupted restore needs the code again.
      if (notices.get().history === 'interrupted')
        await patiently(() => actions.restoreHistory(person.member.recoveryCode));
      return notices.get().history === 'complete' && (await device.store.keys('chat1/outbox/')).length === 0;
    }, PATIENCE_MS);
  }

  private async addDevice({ member, devices }: Person) {
    const device = await unreliableDevice(member.id, await patiently(() => anotherSession(member)));
    await patiently(async () => {
      await device.identity.actions.sync();
      if (!device.deviceId()) await device.identity.actions.joinWithCode(member.recoveryCode);
    });
    devices.push(device);
  }

  /** What it had not yet sent goes with it. */
  private async discard(person: Person, at: number) {
    const [device] = person.devices.splice(at, 1) as [Unreliable];
    await device.kill();
    this.watchForUnreadable(device);
    const outbox = [...device.disk].flatMap(([key, value]) => (key.includes('/outbox/') ? [JSON.parse(value)] : []));
    for (const entry of this.written) {
      if (outbox.some(({ note }) => note.content?.text === entry.text)) entry.required = false;
    }
    return device.deviceId();
  }

  private async strike(fault: Fault, person: Person, at: number, writes: number) {
    const device = person.devices[at] as Unreliable;
    const { faults } = device;
    if (fault === 'none' || (fault === 'addDevice' && person.devices.length >= MOST_DEVICES)) return;
    this.tally[fault] = (this.tally[fault] ?? 0) + 1;
    if (fault === 'loseAnswer') faults.lostAnswers++;
    if (fault === 'loseAcknowledgement') faults.lostAcknowledgements++;
    if (fault === 'losePush') faults.lostPushes++;
    if (fault === 'killClient') faults.writesToLive = writes;
    if (fault === 'dropSocket') {
      device.goOffline();
      device.client.realtime.start();
    }
    if (fault === 'addDevice') await this.addDevice(person);
    if (fault !== 'revokeDevice' && fault !== 'wipeDevice') return;

    const deviceId = await this.discard(person, at);
    await this.addDevice(person);
    const { actions } = (person.devices.at(-1) as Unreliable).identity;
    // A wiped device stays on the list, with a mailbox that nobody empties.
    if (fault === 'wipeDevice' && (this.tally.wipeDevice ?? 0) < 3) return;
    await patiently(async () => {
      await actions.sync();
      if ((await actions.listDevices()).devices.some(({ id }) => id === deviceId)) await actions.revokeDevice(deviceId);
    });
  }
}
