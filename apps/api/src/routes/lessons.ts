import { lessonRoutes } from '@kosher/types/lessons';
import { listLessons, listShelves, readLesson } from '../services/lessons/browse.service';
import { addLesson, editLesson, removeLesson } from '../services/lessons/library.service';
import { endpoint } from './endpoint';

export const lessonEndpoints = [
  endpoint(lessonRoutes.list, ({ ctx }, query) => listLessons(ctx, query)),
  endpoint(lessonRoutes.shelves, ({ ctx }, query) => listShelves(ctx, query)),
  endpoint(lessonRoutes.read, ({ ctx }, { id }) => readLesson(ctx, id, { evenHidden: false })),
  endpoint(lessonRoutes.add, ({ ctx }, fields) => addLesson(ctx, fields)),
  endpoint(lessonRoutes.edit, ({ ctx }, fields) => editLesson(ctx, fields)),
  endpoint(lessonRoutes.remove, ({ ctx }, { id }) => removeLesson(ctx, id)),
];
