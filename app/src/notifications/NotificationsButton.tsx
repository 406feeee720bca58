import type { ReactNode } from 'react';

export const NotificationsButton = (): ReactNode => null;
