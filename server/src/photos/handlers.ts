import type { photoOperations } from '@butcher/core/contract/photos';
import type { Handlers } from '../http/handlers.ts';
import type { Job } from '../jobs/runner.ts';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../services.ts';

export const photoHandlers: Handlers<typeof photoOperations> = {};

export const photoJobs: Job[] = [];

export const servePhotos: (http: FastifyInstance, services: Services) => Promise<void> = () =>
  Promise.resolve();
