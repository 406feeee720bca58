import type { ReactNode } from 'react';

export const OutboxSender = (): ReactNode => null;
