import { moderationRoutes as routes } from '@kosher/types/moderation';
import { decide, listCases, readVerdict } from '../services/moderation/decisions.service';
import { reportItem } from '../services/moderation/reports.service';
import { addWord, deleteWord, listAdditions, readWordList } from '../services/moderation/words.service';
import { endpoint } from './endpoint';

export const moderationEndpoints = [
  endpoint(routes.wordList, ({ ctx }) => readWordList(ctx)),
  endpoint(routes.report, ({ ctx, actor }, report) => reportItem(ctx, actor, report)),
  endpoint(routes.verdict, ({ ctx, actor }, { id }) => readVerdict(ctx, actor.userId, id)),
  endpoint(routes.queue, ({ ctx }, page) => listCases(ctx, page)),
  endpoint(routes.decide, ({ ctx, actor }, { id, ...fields }) => decide(ctx, actor.userId, id, fields)),
  endpoint(routes.words, ({ ctx }, page) => listAdditions(ctx, page)),
  endpoint(routes.addWord, ({ ctx }, fields) => addWord(ctx, fields)),
  endpoint(routes.deleteWord, ({ ctx }, { id }) => deleteWord(ctx, id)),
];
