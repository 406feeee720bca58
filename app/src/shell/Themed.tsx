import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeContext, THEMES } from '../ui/theme';

export function Themed({ side, children }: { side: 'customer' | 'counter'; children: ReactNode }): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ThemeContext value={THEMES[scheme][side]}>{children}</ThemeContext>;
}
