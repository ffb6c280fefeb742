import type { Context } from '../../context';

export interface Taps {
  id: string;
  userId: string;
  connectionId: string;
  tallyId: string;
  upTo: number;
  count: number;
}

// A tally rises to `upTo`, by at most `count`. So a repeat adds nothing, and the rate limit on `count` cannot be dodged.
const ADD_HEARTS = `
  with live as (
    select id from lives where id = $1 and status = 'live' for no key update
  ), seated as (
    select tap.* from live, jsonb_to_recordset($2::text::jsonb)
      as tap("userId" uuid, "connectionId" text, "tallyId" uuid, "upTo" int, count int),
      lateral (select from live_seats where connection_id = tap."connectionId" and live_id = live.id limit 1) seat
  ), tallied as (
    insert into live_hearts as tally (live_id, user_id, tally_id, total)
    select $1, "userId", "tallyId", least(max("upTo"), sum(count) + coalesce(
      (select total from live_hearts where live_id = $1 and user_id = "userId" and tally_id = "tallyId"), 0))
    from seated group by "userId", "tallyId"
    on conflict (live_id, user_id, tally_id)
      do update set previous = tally.total, total = greatest(tally.total, excluded.total)
    returning total - previous as added
  )
  update lives set heart_count = heart_count + (select coalesce(sum(added), 0) from tallied)
  where id = (select id from live)
  returning heart_count::float8 as hearts, (select coalesce(json_agg("connectionId"), '[]') from seated) as seated`;

/** Gives the new total to each sender, or null to one without a seat. */
export async function storeHearts(ctx: Context, liveId: string, batch: Taps[]) {
  const values = [liveId, JSON.stringify(batch)];
  const [stored] = await ctx.sql.query<{ hearts: number; seated: string[] }>(ADD_HEARTS, values, 'add-live-hearts');
  const seated = new Set(stored?.seated);
  return batch.map(({ connectionId }) => (stored && seated.has(connectionId) ? { hearts: stored.hearts } : null));
}
