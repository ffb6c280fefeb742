import { rm } from 'node:fs/promises';
import { stopChatters } from '../support/chatters';
import { newDataFolder } from '../support/data-folder';
import { freePort, spawnServer } from '../support/server-process';
import { World } from './world';

/** Plays the seeds side by side on one server process, which is killed with SIGKILL part of the way through. */
export async function simulate(seeds: number[], messagesEach: number) {
  const settings = { DATA_DIR: await newDataFolder(), PORT: String(await freePort()), RATE_LIMIT_FACTOR: '1000' };
  let server = await spawnServer(settings);
  let restarted: Promise<unknown> = Promise.resolve();
  const steps = seeds.length * messagesEach;
  let stepsToKill = Math.ceil(steps * (0.2 + ((seeds[0] ?? 0) % 7) / 10));

  function countStep() {
    if (--stepsToKill !== 0) return;
    restarted = server.stop('SIGKILL').then(async () => (server = await spawnServer(settings)));
  }

  try {
    const worlds = await Promise.all(seeds.map((seed) => World.create(server, seed)));
    await Promise.all(worlds.map((world) => world.play(messagesEach, countStep)));
    await restarted;
    const problems = (await Promise.all(worlds.map((world) => world.judge()))).flat();
    const faults: Record<string, number> = { killServer: 1 };
    for (const [name, count] of worlds.flatMap(({ tally }) => Object.entries(tally)))
      faults[name] = (faults[name] ?? 0) + count;
    return { problems: [...problems, ...(await stopChatters()).map(String)], faults };
  } finally {
    await stopChatters();
    await restarted;
    await server.stop();
    await rm(settings.DATA_DIR, { recursive: true });
  }
}
