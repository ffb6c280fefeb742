export interface FoundLesson {
  title: string;
  series?: string;
  speaker?: string;
  topic?: string;
  credit?: string;
  text?: string;
  /** An absolute path. */
  file?: string;
}

/** One row, file or chapter of a source: a lesson, or why it is none. */
export type Finding = { where: string } & (
  { lesson: FoundLesson; problem?: never } | { lesson?: never; problem: string }
);
