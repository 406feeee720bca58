import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Row, Stack } from './layout';
import { Tappable } from './Tappable';

interface FoldProps {
  /** Stays in sight, and a tap on it shows or hides the children. */
  summary: ReactNode;
  isOpen: boolean;
  onChange: (isOpen: boolean) => void;
  children: ReactNode;
}

export function Fold({ summary, isOpen, onChange, children }: FoldProps): ReactNode {
  return (
    <>
      <Tappable aria-expanded={isOpen} onPress={() => onChange(!isOpen)}>
        <Row>
          <Stack gap="none" fill>
            {summary}
          </Stack>
          <Icon glyph={isOpen ? ChevronUp : ChevronDown} color="muted" />
        </Row>
      </Tappable>
      {isOpen && children}
    </>
  );
}
