export const mediaErrors = {
  MEDIA_EMPTY: [400, 'The file is empty.'],
  MEDIA_GONE: [404, 'This file is no longer available.'],
  MEDIA_NOT_UPLOADED: [409, 'The file has not been uploaded by this account for this use.'],
  MEDIA_TOO_LARGE: [413, 'The file is over the size limit.'],
  MEDIA_TOO_LONG: [413, 'The video is over the length limit.'],
  STORAGE_QUOTA_REACHED: [413, 'This account has used all of its storage.'],
  MEDIA_TYPE_REFUSED: [415, 'Files of this type are not accepted.'],
  MEDIA_UNREADABLE: [415, 'The file is damaged, or is not what its type says.'],
  UPLOAD_INTERRUPTED: [503, 'The upload was interrupted. Begin it again to resume.'],
  SERVER_DISK_FULL: [507, 'The server has no room for the file. Try again later.'],

  // Raised on the device.
  DEVICE_FULL: [400, 'This device has no room for the file.'],
  DEVICE_STORAGE_FAILED: [400, 'This device cannot store or read files.'],
  TOO_MANY_FILES: [400, 'No more files can be attached.'],
  MEDIA_UNPLAYABLE: [415, 'This device cannot play the file. Save it to open it elsewhere.'],
  MICROPHONE_REFUSED: [403, 'The microphone is blocked, or there is none.'],
  CAMERA_REFUSED: [403, 'The camera is blocked, or there is none.'],
  PICTURE_NOT_CONVERTIBLE: [415, 'This device cannot convert the picture. Save it as JPEG first.'],
  DOWNLOAD_DAMAGED: [502, 'The download arrived damaged, and was not kept.'],
} as const;
