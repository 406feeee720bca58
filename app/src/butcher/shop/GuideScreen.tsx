import { guideText } from '@butcher/core/locales/butcher/guide';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useText } from '../../device/language';
import { Icon } from '../../ui/Icon';
import { Card, Row, Stack } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Tappable } from '../../ui/Tappable';
import { Heading, Text } from '../../ui/Text';

interface TopicProps {
  name: string;
  text: string;
}

function Topic({ name, text }: TopicProps): ReactNode {
  return (
    <Stack gap="xs">
      <Heading variant="strong" color="accent">
        {name}
      </Heading>
      <Text>
        {text.split('**').map((words, index) => (
          <Text key={index} variant={index % 2 === 1 ? 'strong' : 'body'}>
            {words}
          </Text>
        ))}
      </Text>
    </Stack>
  );
}

function Chapter({ title, topics }: { title: string; topics: TopicProps[] }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <Card gap="l">
      <Tappable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)}>
        <Row>
          <Stack fill>
            <Text variant="heading">{title}</Text>
          </Stack>
          <Icon glyph={isOpen ? ChevronUp : ChevronDown} color="muted" />
        </Row>
      </Tappable>
      {isOpen && topics.map((topic) => <Topic key={topic.name} {...topic} />)}
    </Card>
  );
}

export function GuideScreen(): ReactNode {
  const { title, chapters } = useText(guideText);
  return (
    <Screen title={title}>
      {Object.entries(chapters).map(([key, chapter]) => (
        <Chapter key={key} {...chapter} />
      ))}
    </Screen>
  );
}
