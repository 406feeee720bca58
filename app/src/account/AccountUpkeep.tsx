import type { ReactNode } from 'react';

export const AccountUpkeep = (): ReactNode => null;
