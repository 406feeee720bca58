import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import type { Question } from '../../ui/confirm';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';

interface WhileUnchangedProps {
  /** All that the question rests on. */
  terms: unknown;
  otherwise: Question;
  onClose: () => void;
  /** The sheet that asks. */
  children: ReactNode;
}

/** Takes a question back when its terms change: no button may change its meaning under a finger. */
export function WhileUnchanged({ terms, otherwise, onClose, children }: WhileUnchangedProps): ReactNode {
  const current = JSON.stringify(terms);
  const [whenOpened] = useState(current);
  if (current === whenOpened) return children;
  return (
    <Sheet title={otherwise.title} onClose={onClose}>
      <Notice tone="bad" text={otherwise.text} />
      <Button label={otherwise.confirm} onPress={onClose} />
    </Sheet>
  );
}
