import { takingText } from '@butcher/core/locales/butcher/taking';
import { nameAndPhoneIn } from '@butcher/core/rules/contacts';
import type { TypedOrder } from '@butcher/core/rules/typed-orders';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../api/hooks';
import { useText } from '../../device/language';
import { Button, IconButton } from '../../ui/Button';
import { ConfirmButton } from '../../ui/confirm';
import { Field } from '../../ui/Field';
import { Row, Stack } from '../../ui/layout';
import { Failure } from '../../ui/states';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toasts';
import type { Problems } from './checks';
import { forgetContact, useContactSearch } from './contacts';
import { blankContact, typeInto, type Draft } from './drafts';
import { Finder } from './Finder';

interface ContactProps {
  draft: Draft;
  problems: Problems;
  /** The contact is settled, and the products come next. */
  onDone: () => void;
}

const setContact = (
  draft: Draft,
  contactIs: Draft['contactIs'],
  change: Partial<TypedOrder['contact']>,
): void => typeInto({ ...draft, contactIs }, { contact: { ...draft.typed.contact, ...change } });

const seekAnother = (draft: Draft): void => setContact(draft, 'sought', blankContact());

function ContactSearch({ draft, problems, onDone }: ContactProps): ReactNode {
  const say = useText(takingText).contact;
  const typed = draft.typed.contact.name;
  const { found, isSearching, isPartial } = useContactSearch(draft.shopId, typed);
  return (
    <Finder
      label={say.search}
      value={typed}
      onChangeText={(name) => setContact(draft, 'sought', { name })}
      hint={isPartial ? say.onlyRecent : undefined}
      error={problems.name}
      autoFocus
      autoCapitalize="words"
      isSearching={isSearching}
      found={found.map(({ id, name, phone }) => ({
        key: id,
        label: name,
        detail: phone ?? undefined,
        pick() {
          const foundContact = { id, name, phone: phone ?? '' };
          setContact({ ...draft, foundContact }, 'known', foundContact);
          onDone();
        },
      }))}
      otherwise={{
        label: say.asNew(typed.trim()),
        glyph: UserPlus,
        pick: () => setContact(draft, 'new', nameAndPhoneIn(typed)),
      }}
    />
  );
}

function NameAndPhone({ draft, problems, onDone }: ContactProps): ReactNode {
  const say = useText(takingText).contact;
  const { contact, lines } = draft.typed;
  return (
    <Row wrap top>
      <Stack basis={160}>
        <Field
          label={say.name}
          value={contact.name}
          onChangeText={(name) => setContact(draft, draft.contactIs, { name })}
          error={problems.name}
          autoFocus={contact.name === '' || draft.contactIs === 'known'}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          onSubmitEditing={onDone}
        />
      </Stack>
      <Stack basis={170}>
        <Field
          label={say.phone}
          value={contact.phone}
          onChangeText={(phone) => setContact(draft, draft.contactIs, { phone })}
          error={problems.phone}
          autoFocus={contact.name !== '' && draft.contactIs === 'new' && lines.length === 0}
          inputMode="tel"
          autoComplete="off"
          onSubmitEditing={onDone}
        />
      </Stack>
    </Row>
  );
}

function EraseButton({ draft }: { draft: Draft }): ReactNode {
  const say = useText(takingText).contact;
  const { shopId, typed } = draft;
  const question = say.erase(typed.contact.name);
  const erase = useWrite('erase_contact', {
    onSuccess(_, { contactId }) {
      forgetContact(shopId, contactId);
      seekAnother(draft);
      showToast(say.erased);
    },
  });
  return (
    <>
      <ConfirmButton
        label={question.confirm}
        look="danger"
        question={question}
        busy={erase.isPending}
        onPress={() => erase.mutate({ shopId, contactId: typed.contact.id })}
      />
      {erase.error && (
        <Stack basis={320}>
          <Failure error={erase.error} />
        </Stack>
      )}
    </>
  );
}

function ChosenContact(props: ContactProps): ReactNode {
  const say = useText(takingText).contact;
  const { draft, problems } = props;
  const { name, phone } = draft.typed.contact;
  const isKnown = draft.contactIs === 'known';
  const [isCorrecting, setCorrecting] = useState(false);

  if (isKnown && !isCorrecting) {
    const problem = problems.name ?? problems.phone;
    return (
      <Row gap="none">
        <Stack gap="none" fill>
          <Text variant="figure">{name}</Text>
          <Text variant="detail">{phone || say.noPhone}</Text>
          {problem !== undefined && (
            <Text variant="label" color="bad">
              {problem}
            </Text>
          )}
        </Stack>
        <IconButton label={say.correct} glyph={Pencil} onPress={() => setCorrecting(true)} />
        <IconButton label={say.other} glyph={X} color="muted" onPress={() => seekAnother(draft)} />
      </Row>
    );
  }
  return (
    <Stack gap="xs">
      <NameAndPhone {...props} />
      {isKnown && <Text variant="detail">{say.correction}</Text>}
      <Row wrap spread gap="xs">
        <Button label={say.other} look="link" onPress={() => seekAnother(draft)} />
        {isKnown && <EraseButton draft={draft} />}
      </Row>
    </Stack>
  );
}

/** Whom the order is for. A name that is left standing in the search is a new contact's. */
export const ContactFields = (props: ContactProps): ReactNode =>
  props.draft.contactIs === 'sought' ? <ContactSearch {...props} /> : <ChosenContact {...props} />;
