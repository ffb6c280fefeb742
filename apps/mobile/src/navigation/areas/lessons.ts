import type { Shelf } from '@kosher/types/lessons';
import { later, type AppArea } from '../area';

declare module '../../destinations' {
  interface Destinations {
    LessonShelf: { by: Shelf; name: string };
    Lesson: { id: string };
    LessonEditor: { id?: string } | undefined;
  }
}

const library = () => import('../../screens/lessons/Library');

export const lessonsArea: AppArea = {
  tabs: { Torah: later(library, 'Library') },
  screens: {
    LessonShelf: { path: 'shelves/:by', component: later(library, 'LessonShelf') },
    Lesson: { path: 'lessons/:id', component: later(() => import('../../screens/lessons/LessonPage'), 'LessonPage') },
    LessonEditor: {
      path: 'lesson-editor',
      component: later(() => import('../../screens/lessons/LessonEditor'), 'LessonEditor'),
    },
  },
  slots: { companion: later(() => import('../../screens/lessons/ForgetLessons'), 'ForgetLessons') },
};
