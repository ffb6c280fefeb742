// Loaded on demand through this file: in the bundle, importing the CommonJS package itself gives no named exports.
export { DeleteObjectCommand, GetObjectCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
