import type { mediaErrors } from '@kosher/types/errors/media';
import type { ErrorPhrases, Phrases } from '../phrase';

export const media = {
  voiceNote: ['הודעה קולית', 'Voice note'],

  attach: ['צירוף קובץ', 'Attach'],
  gallery: ['תמונה או סרטון', 'Photo or video'],
  galleryDetail: ['סרטון עד 10 דקות. פרטי המיקום מוסרים.', 'Video up to 10 minutes. Location data is removed.'],
  pictureOnly: ['בחירת תמונה', 'Choose a photo'],
  camera: ['מצלמה', 'Camera'],
  files: ['קובץ', 'File'],
  filesDetail: ['מסמכים וקובצי שמע עד 50MB.', 'Documents and audio up to 50 MB.'],
  attached: ['קבצים מצורפים', 'Attached files'],
  preparing: ['בהכנה…', 'Preparing…'],
  removeFile: ['הסרת {{name}}', 'Remove {{name}}'],
  removePicture: ['הסרת התמונה', 'Remove photo'],

  download: ['הורדת {{name}}', 'Download {{name}}'],
  save: ['שמירת {{name}}', 'Save {{name}}'],
  share: ['שיתוף {{name}}', 'Share {{name}}'],
  open: ['פתיחת {{name}}', 'Open {{name}}'],
  retry: ['ניסיון נוסף: {{name}}', 'Retry {{name}}'],
  cancelDownload: ['ביטול ההורדה', 'Cancel download'],
  cancelUpload: ['ביטול השליחה', 'Cancel sending'],
  progress: ['התקדמות', 'Progress'],
  previous: ['הקודם', 'Previous'],
  next: ['הבא', 'Next'],
  zoomIn: ['הגדלה', 'Zoom in'],
  zoomOut: ['הקטנה', 'Zoom out'],

  play: ['השמעה', 'Play'],
  pause: ['השהיה', 'Pause'],
  position: ['מיקום בהקלטה', 'Position'],
  skipBack: ['5 שניות אחורה', 'Back 5 seconds'],
  skipOn: ['5 שניות קדימה', 'Forward 5 seconds'],
  speed: ['מהירות {{rate}}', 'Speed {{rate}}'],
  recording: ['הקלטה', 'Recording'],
  stopRecording: ['עצירה והאזנה', 'Stop and listen'],
  discardRecording: ['מחיקת ההקלטה', 'Discard recording'],
  sendRecording: ['שליחת ההקלטה', 'Send recording'],

  downloads: ['הורדות ואחסון', 'Downloads'],
  autoDownload: ['הורדה אוטומטית בצ׳אטים', 'Download automatically in chats'],
  never: ['שום דבר', 'Nothing'],
  neverDetail: ['כל קובץ מחכה ללחיצה.', 'Every file waits for a press.'],
  pictures: ['תמונות', 'Photos'],
  picturesDetail: ['סרטונים, הקלטות ומסמכים מחכים ללחיצה.', 'Videos, voice notes and documents wait for a press.'],
  small: ['כל הקבצים הקטנים', 'All small files'],
  smallDetail: ['קובץ מעל {{limitMb}}MB מחכה ללחיצה.', 'A file over {{limitMb}} MB waits for a press.'],
  onDevice: ['במכשיר הזה', 'On this device'],
  imageGroup: ['תמונות', 'Photos'],
  videoGroup: ['סרטונים', 'Videos'],
  audioGroup: ['הקלטות ושמע', 'Voice notes and audio'],
  fileGroup: ['מסמכים', 'Documents'],
  plainGroup: ['שיעורים שמורים', 'Saved lessons'],
  unsentGroup: ['ממתינים לשליחה', 'Waiting to be sent'],
  clearGroup: ['פינוי: {{name}}', 'Clear {{name}}'],
  freeSpace: ['פינוי {{size}}', 'Free {{size}}'],
  freeSpaceNote: [
    'קובצי הצ׳אט שמורים כאן מוצפנים. אחרי הפינוי אפשר להוריד אותם שוב, כל עוד ההודעה קיימת.',
    'Chat files are kept here encrypted. After clearing, you can download them again while the message exists.',
  ],
  onServer: ['הקבצים שהעליתם', 'Your uploads'],
  outOf: ['{{part}} מתוך {{whole}}', '{{part}} of {{whole}}'],
} satisfies Phrases;

export const mediaFailures = {
  MEDIA_EMPTY: ['הקובץ ריק.', 'The file is empty.'],
  MEDIA_GONE: ['הקובץ כבר אינו זמין.', 'This file is no longer available.'],
  MEDIA_NOT_UPLOADED: ['העלאת הקובץ לא הושלמה. צרפו אותו שוב.', 'The file did not finish uploading. Attach it again.'],
  MEDIA_TOO_LARGE: ['הקובץ גדול מדי. המגבלה היא {{limitMb}}MB.', 'The file is too large. The limit is {{limitMb}} MB.'],
  MEDIA_TOO_LONG: [
    'הסרטון ארוך מדי. המגבלה היא {{limitMinutes}} דקות.',
    'The video is too long. The limit is {{limitMinutes}} minutes.',
  ],
  STORAGE_QUOTA_REACHED: [
    'נפח האחסון של החשבון ({{limitMb}}MB) מלא. מחקו הודעות או פרסומים עם קבצים.',
    'Your storage ({{limitMb}} MB) is full. Delete messages or posts that have files.',
  ],
  MEDIA_TYPE_REFUSED: [
    'אי אפשר לשלוח קובץ מסוג זה. הסוגים המותרים: {{accepted}}.',
    'This type of file cannot be sent. Accepted types: {{accepted}}.',
  ],
  MEDIA_UNREADABLE: ['הקובץ פגום, או שתוכנו אינו תואם לסוג שלו.', 'The file is damaged, or is not what its type says.'],
  UPLOAD_INTERRUPTED: ['ההעלאה נקטעה. נסו שוב כדי להמשיך.', 'The upload was interrupted. Try again to carry on.'],
  SERVER_DISK_FULL: ['אין כרגע מקום בשרת. נסו שוב מאוחר יותר.', 'The server has no room for now. Try again later.'],
  DEVICE_FULL: [
    'אין מספיק מקום במכשיר. אפשר לפנות מקום במסך ״הורדות ואחסון״.',
    'This device has no room. You can free some under Downloads.',
  ],
  DEVICE_STORAGE_FAILED: [
    'לא הצלחנו לשמור או לקרוא את הקובץ במכשיר. בדפדפן, ייתכן שגלישה פרטית חוסמת זאת.',
    'The file could not be stored or read on this device. In a browser, private mode may prevent it.',
  ],
  TOO_MANY_FILES: ['אפשר לצרף עד {{max}} קבצים.', 'You can attach up to {{max}} files.'],
  MEDIA_UNPLAYABLE: [
    'המכשיר אינו מצליח לנגן את הקובץ. אפשר לשמור אותו ולפתוח ביישום אחר.',
    'This device cannot play the file. Save it to open it in another app.',
  ],
  MICROPHONE_REFUSED: [
    'אין גישה למיקרופון. אשרו אותה בהגדרות, או צרפו קובץ שמע.',
    'The microphone is blocked or missing. Allow it in settings, or attach an audio file.',
  ],
  CAMERA_REFUSED: [
    'אין גישה למצלמה. אשרו אותה בהגדרות, או בחרו תמונה קיימת.',
    'The camera is blocked or missing. Allow it in settings, or choose an existing photo.',
  ],
  PICTURE_NOT_CONVERTIBLE: [
    'המכשיר אינו יכול להמיר תמונה בפורמט הזה (HEIC). שמרו אותה כ-JPEG ונסו שוב.',
    'This device cannot convert this picture (HEIC). Save it as JPEG and try again.',
  ],
  DOWNLOAD_DAMAGED: ['הקובץ הגיע פגום ולא נשמר. נסו שוב.', 'The file arrived damaged and was not kept. Try again.'],
} satisfies ErrorPhrases<typeof mediaErrors>;
