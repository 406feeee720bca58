import { focusManager, useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { call } from '../../api/call';
import { useIsOnline } from '../../api/connection';
import { useLanguage } from '../../device/language';

/**
 * Mails and card pages speak the language of the device last picked up. A device says its own when it is
 * opened or switched, and never in answer to the profile, so two devices cannot take turns undoing each other.
 */
export function AccountUpkeep(): ReactNode {
  const language = useLanguage();
  const isOnline = useIsOnline();
  const { mutate: declare } = useMutation({
    scope: { id: 'language' },
    mutationFn: (inUse: typeof language) => call('set_language', { language: inUse }),
  });

  useEffect(() => {
    const declareIfInUse = (): void => {
      if (isOnline && focusManager.isFocused()) declare(language);
    };
    declareIfInUse();
    return focusManager.subscribe(declareIfInUse);
  }, [declare, language, isOnline]);
  return null;
}
