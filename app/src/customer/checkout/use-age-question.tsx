import { checkoutText } from '@butcher/core/locales/customer/checkout';
import { useState, type ReactNode } from 'react';
import { useText } from '../../device/language';
import { Notice } from '../../ui/Notice';
import { Toggle } from '../../ui/Toggle';

export interface AgeQuestion {
  /** Stands above the button that brings the alcohol in. */
  question: ReactNode;
  isOfAge: boolean;
  /** Whether that button may go on. If not, the question by then says why. */
  check: () => boolean;
}

export function useAgeQuestion(hasAlcohol: boolean): AgeQuestion {
  const say = useText(checkoutText);
  const [answer, setAnswer] = useState<'unsaid' | 'missing' | 'confirmed'>('unsaid');
  const isOfAge = answer === 'confirmed';
  if (!hasAlcohol) return { question: null, isOfAge: false, check: () => true };
  return {
    question: (
      <>
        {answer === 'missing' && <Notice tone="bad" text={say.ageMissing} />}
        <Toggle
          label={say.ofAge}
          detail={say.hasAlcohol}
          value={isOfAge}
          onChange={(isOn) => setAnswer(isOn ? 'confirmed' : 'unsaid')}
        />
      </>
    ),
    isOfAge,
    check() {
      if (!isOfAge) setAnswer('missing');
      return isOfAge;
    },
  };
}
