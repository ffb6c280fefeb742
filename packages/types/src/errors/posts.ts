export const postsErrors = {
  NOTHING_TO_POST: [400, 'Write something, or attach a file.'],
  TOO_MANY_ATTACHMENTS: [400, 'There are too many attachments.'],
  FILES_ON_BLOG_ONLY: [400, 'Only comments on the blog carry files.'],
  STILL_PENDING: [409, 'This waits for a moderator.'],
} as const;
