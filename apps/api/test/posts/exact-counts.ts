import { postRoutes } from '@kosher/types/posts';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { users } from '../../src/db/schema/users';
import { transact } from '../../src/db/transact';
import { accountClosed } from '../../src/services/topics';
import { newMember, refusalOf } from '../support/members';
import type { TestServer } from '../support/server';

/** Many accounts tap, comment, delete and leave at once. The counts must equal what is left. */
export async function expectExactCounts(server: TestServer) {
  const author = await newMember(server);
  const readers = await Promise.all(Array.from({ length: 6 }, () => newMember(server)));
  const { id } = await author.call(postRoutes.create, { body: 'מי מצטרף?' });
  const first = await author.call(postRoutes.comment, { id, body: 'פרטים כאן' });
  const targets = [
    { targetType: 'post', targetId: id },
    { targetType: 'comment', targetId: first.id },
  ] as const;

  const outcomes = await Promise.all(
    readers.flatMap(({ call }) => [
      ...targets.flatMap((target) =>
        [true, false, true, true, false, true].map((markedWise) =>
          refusalOf(call(postRoutes.markWise, { ...target, markedWise })),
        ),
      ),
      refusalOf(call(postRoutes.comment, { id, body: 'אני' })),
      call(postRoutes.comment, { id, body: 'טעות' }).then(async (comment) => {
        const deletions = [call, call, author.call].map((by) =>
          refusalOf(by(postRoutes.deleteComment, { id: comment.id })),
        );
        return (await Promise.all(deletions)).sort().join();
      }),
    ]),
  );
  expect(new Set(outcomes)).toEqual(new Set(['allowed', 'NOT_FOUND,NOT_FOUND,allowed']));

  const [leavers, stayers] = [readers.slice(0, 2), readers.slice(2)];
  const markAll = (members: typeof readers) =>
    members.flatMap(({ call }) => targets.map((target) => refusalOf(call(postRoutes.markWise, target))));
  await Promise.all(markAll(leavers));
  await Promise.all([
    ...markAll(readers),
    ...leavers.map(({ id: userId }) =>
      transact(server.ctx, async (tx) => {
        await tx.db.update(users).set({ deletedAt: tx.clock.now() }).where(eq(users.id, userId));
        await accountClosed.publish(tx, { userId });
      }),
    ),
  ]);

  const { items } = await author.call(postRoutes.comments, { id });
  expect(items).toHaveLength(stayers.length + 1);
  expect(items.at(-1)).toMatchObject({ id: first.id, wiseCount: stayers.length });
  expect(await author.call(postRoutes.read, { id })).toMatchObject({
    wiseCount: stayers.length,
    commentCount: items.length,
  });
}
