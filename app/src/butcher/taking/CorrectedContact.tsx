import { correctedContactText } from '@butcher/core/locales/butcher/corrected-contact';
import { isSameValue } from '@butcher/core/rules/edits';
import type { TypedOrder } from '@butcher/core/rules/typed-orders';
import type { ReactNode } from 'react';
import { useText } from '../../device/language';
import { Chip } from '../../ui/Choices';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';

type Contact = TypedOrder['contact'];

export const describeContact = ({ name, phone }: Contact): string => `${name} ${phone}`;

interface CorrectedContactProps {
  theirs: Contact;
  own: Contact;
  onChoose: (contact: Contact) => void;
}

export function CorrectedContact({ theirs, own, onChoose }: CorrectedContactProps): ReactNode {
  const say = useText(correctedContactText);
  return (
    <Notice tone="warn" isResult text={say.corrected}>
      <Row wrap gap="s">
        <Chip label={describeContact(theirs)} detail={say.theirs} onPress={() => onChoose(theirs)} />
        {!isSameValue(own, theirs) && (
          <Chip label={describeContact(own)} detail={say.own} onPress={() => onChoose(own)} />
        )}
      </Row>
    </Notice>
  );
}
