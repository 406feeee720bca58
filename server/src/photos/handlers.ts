import type { photoOperations } from '@butcher/core/contract/photos';
import type { Handlers } from '../http/handlers.ts';
import type { Job } from '../jobs/runner.ts';
import { deleteUnusedPhotos, removeDeletedPhotoFiles } from './sweep.ts';
import { uploadPhoto } from './upload.ts';

export const photoHandlers: Handlers<typeof photoOperations> = { upload_photo: uploadPhoto };

export const photoJobs: Job[] = [deleteUnusedPhotos, removeDeletedPhotoFiles];

export { servePhotos } from './serve.ts';
