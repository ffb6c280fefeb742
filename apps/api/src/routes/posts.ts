import { postRoutes as routes } from '@kosher/types/posts';
import { addComment, deleteComment } from '../services/posts/comments.service';
import { listByAuthor, listChannel, listComments, readPost, readWall } from '../services/posts/feeds.service';
import { createPost, deletePost } from '../services/posts/posts.service';
import { setWise } from '../services/posts/wise.service';
import { endpoint } from './endpoint';

export const postEndpoints = [
  endpoint(routes.wall, ({ ctx, actor }, page) => readWall(ctx, actor.userId, page)),
  endpoint(routes.blog, ({ ctx, actor }, page) => listChannel(ctx, actor.userId, 'blog', page)),
  endpoint(routes.byAuthor, ({ ctx, actor }, { id, ...page }) => listByAuthor(ctx, actor.userId, id, page)),
  endpoint(routes.create, ({ ctx, actor }, fields) => createPost(ctx, actor.userId, fields)),
  endpoint(routes.read, ({ ctx, actor }, { id }) => readPost(ctx, actor.userId, id)),
  endpoint(routes.delete, ({ ctx, actor }, { id }) => deletePost(ctx, actor.userId, id)),
  endpoint(routes.comments, ({ ctx, actor }, { id, ...page }) => listComments(ctx, actor.userId, id, page)),
  endpoint(routes.comment, ({ ctx, actor }, { id, ...fields }) => addComment(ctx, actor.userId, id, fields)),
  endpoint(routes.deleteComment, ({ ctx, actor }, { id }) => deleteComment(ctx, actor.userId, id)),
  endpoint(routes.markWise, ({ ctx, actor }, { markedWise, ...target }) =>
    setWise(ctx, actor.userId, target, markedWise),
  ),
];
