import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '../api/cache';
import { cacheRestored } from '../api/cache-storage';
import { restoreSession } from '../api/session';
import { basketRestored } from '../customer/basket/basket';
import { adoptFirstPageData } from '../customer/storefront/first-page';
import { languageRestored } from '../device/language';
import { ToastHost } from '../ui/toasts';
import { loadTypeface } from '../ui/typeface';
import { Navigation } from './Navigation';
import { loadBehindSplash } from './splash';
import { Themed } from './Themed';
import { reportUncaughtErrors } from './uncaught-errors';
import { watchConnection } from './watch-connection';

reportUncaughtErrors();

export function App(): ReactNode {
  const [isRestored, setRestored] = useState(false);
  useEffect(() => {
    const restoring = [
      cacheRestored.finally(restoreSession).finally(adoptFirstPageData),
      basketRestored,
      languageRestored,
      loadTypeface(),
      loadBehindSplash(),
    ];
    void Promise.allSettled(restoring).then(() => setRestored(true));
    return watchConnection();
  }, []);

  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <Themed side="customer">
          <StatusBar style="auto" />
          <ToastHost>{isRestored && <Navigation />}</ToastHost>
        </Themed>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
