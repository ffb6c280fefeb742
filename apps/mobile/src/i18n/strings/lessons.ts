import type { lessonsErrors } from '@kosher/types/errors/lessons';
import type { ErrorPhrases, Phrases } from '../phrase';

export const lessons = {
  search: ['חיפוש שיעור, רב או נושא', 'Search lessons, rabbis and topics'],
  view: ['תצוגה', 'View'],
  view_newest: ['חדשים', 'Newest'],
  view_series: ['סדרות', 'Series'],
  view_speaker: ['רבנים', 'Rabbis'],
  view_topic: ['נושאים', 'Topics'],
  view_saved: ['שמורים', 'Saved'],
  count: ['{{count}} שיעורים', '{{count}} lessons'],
  count_one: ['שיעור אחד', '1 lesson'],
  empty: ['אין כאן שיעורים', 'No lessons here'],
  emptyBody: ['שיעורים שהמפקחים יוסיפו יופיעו כאן.', 'Lessons appear here as moderators add them.'],
  noMatch: ['נסו מילה אחרת, או פחות מילים.', 'Try another word, or fewer words.'],
  noneSaved: ['שמרו שיעור, והוא ייפתח גם בלי חיבור.', 'Save a lesson, and it opens with no connection too.'],
  lesson: ['שיעור', 'Lesson'],
  save: ['שמירה לשימוש בלי חיבור', 'Save for offline'],
  saving: ['השיעור נשמר', 'Saving the lesson'],
  unsave: ['שמור במכשיר · הסרה', 'Saved offline · Remove'],
  unplayable: ['אי אפשר לפתוח את הקובץ במכשיר הזה.', 'This device could not open the file.'],
  page: ['עמוד {{page}} מתוך {{pages}}', 'Page {{page}} of {{pages}}'],
  previousPage: ['העמוד הקודם', 'Previous page'],
  nextPage: ['העמוד הבא', 'Next page'],
  add: ['הוספת שיעור', 'Add a lesson'],
  edit: ['עריכת השיעור', 'Edit the lesson'],
  remove: ['הסרת השיעור', 'Remove the lesson'],
  field_title: ['כותרת', 'Title'],
  field_series: ['סדרה', 'Series'],
  field_speaker: ['רב', 'Rabbi'],
  field_topic: ['נושא', 'Topic'],
  field_credit: ['מקור וזכויות', 'Credit'],
  field_text: ['טקסט השיעור', 'Text of the lesson'],
  chooseFile: ['בחירת קובץ שמע, וידאו או PDF', 'Choose an audio, video or PDF file'],
  dropFile: ['הסרת הקובץ', 'Remove the file'],
  uploading: ['הקובץ עולה', 'Uploading'],
} satisfies Phrases;

export const lessonsFailures = {
  LESSON_NEEDS_CONTENT: ['לשיעור נדרש קובץ או טקסט.', 'A lesson needs a file or a text.'],
  LESSON_FILE_REFUSED: ['קובץ של שיעור הוא שמע, וידאו או PDF.', "A lesson's file is audio, video or a PDF."],
  LESSON_EXISTS: ['השיעור הזה כבר נמצא בספרייה.', 'The library already has this lesson.'],
} satisfies ErrorPhrases<typeof lessonsErrors>;
