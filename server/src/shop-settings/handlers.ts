import type { shopSettingsOperations } from '@butcher/core/contract/shop-settings';
import type { Handlers } from '../http/handlers.ts';

export const shopSettingsHandlers: Handlers<typeof shopSettingsOperations> = {};
