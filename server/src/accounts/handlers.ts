import type { accountOperations } from '@butcher/core/contract/account';
import type { Handlers } from '../http/handlers.ts';
import type { Job } from '../jobs/runner.ts';

export const accountHandlers: Handlers<typeof accountOperations> = {};

export const accountJobs: Job[] = [];
