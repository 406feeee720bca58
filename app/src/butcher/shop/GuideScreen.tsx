import { guideText } from '@butcher/core/locales/butcher/guide';
import { useState, type ReactNode } from 'react';
import { useText } from '../../device/language';
import { Fold } from '../../ui/Fold';
import { Card, Stack } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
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
      <Fold summary={<Text variant="heading">{title}</Text>} isOpen={isOpen} onChange={setOpen}>
        {topics.map((topic) => (
          <Topic key={topic.name} {...topic} />
        ))}
      </Fold>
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
