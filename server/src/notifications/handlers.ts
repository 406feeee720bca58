import type { notificationOperations } from '@butcher/core/contract/notifications';
import type { Handlers } from '../http/handlers.ts';

export const notificationHandlers: Handlers<typeof notificationOperations> = {};
