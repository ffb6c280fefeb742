import { peopleRoutes } from '@kosher/types/people';
import { listRelated, searchPeople, viewProfile } from '../services/people.service';
import { befriend, block, unblock, unfriend } from '../services/relations.service';
import { endpoint } from './endpoint';

export const peopleEndpoints = [
  endpoint(peopleRoutes.search, ({ ctx, actor }, query) => searchPeople(ctx, actor.userId, query)),
  endpoint(peopleRoutes.profile, ({ ctx, actor }, { id }) => viewProfile(ctx, actor.userId, id)),
  endpoint(peopleRoutes.friends, ({ ctx, actor }, { relation, ...page }) =>
    listRelated(ctx, actor.userId, relation, page),
  ),
  endpoint(peopleRoutes.befriend, ({ ctx, actor }, { id }) => befriend(ctx, actor.userId, id)),
  endpoint(peopleRoutes.unfriend, ({ ctx, actor }, { id }) => unfriend(ctx, actor.userId, id)),
  endpoint(peopleRoutes.blocked, ({ ctx, actor }, page) => listRelated(ctx, actor.userId, 'blocked', page)),
  endpoint(peopleRoutes.block, ({ ctx, actor }, { id }) => block(ctx, actor.userId, id)),
  endpoint(peopleRoutes.unblock, ({ ctx, actor }, { id }) => unblock(ctx, actor.userId, id)),
];
