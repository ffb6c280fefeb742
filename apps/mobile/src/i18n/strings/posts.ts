import type { postsErrors } from '@kosher/types/errors/posts';
import type { ErrorPhrases, Phrases } from '../phrase';

export const posts = {
  emptyWall: ['עקבו אחרי אנשים או כתבו את הפוסט הראשון שלכם.', 'Follow people or write your first post.'],
  findPeople: ['חיפוש אנשים', 'Find people'],
  new_wall: ['פוסט חדש', 'New post'],
  new_blog: ['רשומה חדשה', 'New entry'],
  body_wall: ['מה תרצו לשתף?', 'What would you like to share?'],
  body_blog: ['הרשומה. השורה הראשונה היא הכותרת', 'Your entry. The first line is its title'],
  length: ['{{typed}} מתוך {{most}} תווים', '{{typed}} of {{most}} characters'],
  publish: ['פרסום', 'Post'],
  published: ['פורסם', 'Posted'],
  sentForReview: ['נשלח לבדיקה, ויתפרסם אחרי האישור', 'Sent for review. It appears once approved'],
  mediaWaits: [
    'תמונות, סרטונים וקבצים מתפרסמים אחרי אישור של מפקח.',
    'Pictures, videos and files appear after a moderator approves them.',
  ],
  title_wall: ['פוסט', 'Post'],
  title_blog: ['רשומה בבלוג', 'Blog entry'],
  blog: ['בלוג', 'Blog'],
  emptyBlog: ['עדיין אין רשומות בבלוג', 'No blog entries yet'],
  emptyBlogBody: [
    'הודעה לקהילה, דבר תורה או סיפור: כתבו ראשונים.',
    'A notice, a Torah thought or a story: write the first.',
  ],
  readMore: ['להמשך הקריאה', 'Read more'],
  wise: ['חכם', 'Wise'],
  comment: ['תגובה', 'Comment'],
  comments: ['תגובות', 'Comments'],
  yourComment: ['כתיבת תגובה', 'Write a comment'],
  noComments: ['עדיין אין תגובות', 'No comments yet'],
  share: ['שיתוף', 'Share'],
  shareOnWall: ['שיתוף בקיר שלי', 'Share on my wall'],
  sendToFriend: ['שליחה לחבר בצ׳אט', 'Send to a friend’s chat'],
  sentTo: ['נשלח אל {{name}}', 'Sent to {{name}}'],
  noFriends: ['עדיין אין לכם חברים לשלוח אליהם', 'You have no friends to send it to yet'],
  originalHidden: ['הפוסט המקורי אינו זמין לכם.', 'The original post is not available to you.'],
  openOriginal: ['פתיחת הפוסט המקורי', 'Open the original post'],
  unavailable: ['הפוסט אינו זמין', 'This post is not available'],
  unavailableBody: ['ייתכן שהוסר, או שהוא מיועד לחברים בלבד.', 'It may have been removed, or be for friends only.'],
  deleteTitle: ['למחוק?', 'Delete this?'],
  deleteBody: ['אי אפשר לבטל את המחיקה.', 'This cannot be undone.'],
  posts: ['פוסטים', 'Posts'],
  noPosts: ['אין פוסטים להצגה', 'No posts to show'],
} satisfies Phrases;

export const postsFailures = {
  NOTHING_TO_POST: ['כתבו משהו, או צרפו קובץ.', 'Write something, or attach a file.'],
  TOO_MANY_ATTACHMENTS: ['צורפו יותר מדי קבצים.', 'There are too many attachments.'],
  FILES_ON_BLOG_ONLY: ['אפשר לצרף קבצים רק לתגובות בבלוג.', 'Only comments on the blog carry files.'],
  STILL_PENDING: ['הפריט עדיין ממתין לאישור.', 'This still waits for a moderator.'],
} satisfies ErrorPhrases<typeof postsErrors>;
