import type { notificationOperations } from '@butcher/core/contract/notifications';
import type { Handlers } from '../http/handlers.ts';
import type { Job } from '../jobs/runner.ts';

export const notificationHandlers: Handlers<typeof notificationOperations> = {};

export const notificationJobs: Job[] = [];
