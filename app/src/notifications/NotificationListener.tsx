import type { ReactNode } from 'react';

export const NotificationListener = (): ReactNode => null;
