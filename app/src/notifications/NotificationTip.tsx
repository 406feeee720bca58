import type { ReactNode } from 'react';

export const NotificationTip = (): ReactNode => null;
