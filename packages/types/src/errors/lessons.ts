export const lessonsErrors = {
  LESSON_NEEDS_CONTENT: [400, 'A lesson has either a file or a text.'],
  LESSON_FILE_REFUSED: [415, "A lesson's file is audio, video or a PDF."],
  LESSON_EXISTS: [409, 'The library already has this lesson.'],
} as const;
