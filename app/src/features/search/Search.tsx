import { longDate, type LocalDate } from '@burnout/core/calendar';
import { counted, type Reflection } from '@burnout/core/journal';
import { searchReflections, searchWords, snippetOf } from '@burnout/core/review';
import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useNow } from '../../data/clock';
import { useJournal } from '../../data/journal';
import { useFirstPull } from '../../data/sync';
import { Button, Empty, Field, Loading, Row, Screen, Stack, Text, useTheme } from '../../ui';

const PAGE = 20;

export function Search() {
  const [query, setQuery] = useState('');
  return (
    <Screen title="Your reflections">
      <Field
        label="Search"
        placeholder="A word or a name"
        value={query}
        onChangeText={setQuery}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
      />
      <Results query={useDeferredValue(query)} />
    </Screen>
  );
}

const Results = memo(function Results({ query }: { query: string }) {
  const today = useNow().localDate;
  const { days, complete } = useJournal();
  const { pulledOnce, fetching } = useFirstPull();
  const words = useMemo(() => searchWords(query), [query]);
  const found = useMemo(() => searchReflections(days, words), [days, words]);
  const [more, setMore] = useState({ query, count: PAGE });
  const shown = more.query === query ? more.count : PAGE;

  const arriving = !complete || fetching;
  const reach = arriving
    ? ' so far'
    : pulledOnce
      ? ''
      : ' on this device, which has not fetched your history yet';
  const qualifier = (words.length ? ' found' : '') + reach;
  return (
    <Stack>
      <Text role="status" variant="small" tone="soft">
        {found.length > 0 || qualifier ? counted(found.length, 'reflection') + qualifier : ''}
      </Text>
      {found.length > 0 && (
        <View role="list" aria-label="Reflections, newest first">
          {found.slice(0, shown).map((reflection) => (
            <Result key={reflection.localDate} reflection={reflection} words={words} today={today} />
          ))}
        </View>
      )}
      {found.length > shown && (
        <Button label="Show older ones" onPress={() => setMore({ query, count: shown + PAGE })} />
      )}
      {arriving && <Loading text="Opening your older entries…" />}
      {!arriving &&
        found.length === 0 &&
        (words.length ? (
          <Empty icon={SearchX} title="Nothing found" text="Try fewer words, or only the start of one." />
        ) : (
          <Empty
            icon={NotebookPen}
            title="No reflections yet"
            text="Whatever you write in an evening check-in can be found here."
          />
        ))}
    </Stack>
  );
});

interface ResultProps {
  reflection: Reflection;
  words: string[];
  today: LocalDate;
}

const Result = memo(function Result({ reflection: { localDate, text }, words, today }: ResultProps) {
  const navigation = useNavigation();
  const theme = useTheme();
  const marked = { backgroundColor: theme.accentWash, fontWeight: '600' } as const;
  return (
    <View role="listitem">
      <Row title={longDate(localDate, today)} onPress={() => navigation.navigate('Day', { localDate })}>
        <Text variant="small" tone="soft">
          {snippetOf(text, words).map((part, at) =>
            part.match ? (
              <Text key={at} variant="small" style={marked}>
                {part.text}
              </Text>
            ) : (
              part.text
            ),
          )}
        </Text>
      </Row>
    </View>
  );
});
