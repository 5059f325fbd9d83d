import { onDate } from '@burnout/core/calendar';
import { TAG_KINDS, type TagKind } from '@burnout/core/journal';
import { byUse, hasBadge, nameMatches, strongestFirst, type TagEffect } from '@burnout/core/tags';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useNow } from '../../data/clock';
import { useJournal } from '../../data/journal';
import { useTagEffects } from '../../data/findings';
import { Button, Columns, Field, Folded, Inline, Screen, Section, space, Stack, Text } from '../../ui';
import { KIND_WORDS } from './kinds';
import { Starters } from './Starters';
import { TagForm } from './TagForm';
import { TagRow } from './TagRow';

const ROWS_AT_FIRST = 6;
const SEARCH_FROM_TAGS = 12;
/** Starters are offered for a kind until it has this many tags. */
const ENOUGH_TAGS = 5;

export function Tags() {
  const journal = useJournal();
  const today = useNow().localDate;
  const effects = useTagEffects();
  const [search, setSearch] = useState('');
  const [adding, setAdding] = useState(false);
  // A new tag has no logs to rank it by, so it comes first for this visit and is not lost in a long list.
  const [added, setAdded] = useState<string[]>([]);
  const pin = (id: string) => setAdded((ids) => [...ids, id]);

  const active = useMemo(() => {
    const byId = new Map(effects.map((found) => [found.tag.id, found]));
    return byUse(journal, today)
      .map(({ id }) => byId.get(id)!)
      .sort((a, b) => added.indexOf(b.tag.id) - added.indexOf(a.tag.id) || strongestFirst(a, b));
  }, [effects, journal, today, added]);
  const matching = ({ tag }: TagEffect) => nameMatches(tag, search);
  const archived = effects.filter((found) => found.tag.archived && matching(found));
  const loggedToday = onDate(journal.days, today)?.tagIds ?? [];
  const row = (found: TagEffect) => (
    <TagRow key={found.tag.id} found={found} today={today} logged={loggedToday.includes(found.tag.id)} />
  );

  const [boosters, drainers] = TAG_KINDS.map((kind: TagKind) => {
    const ofKind = active.filter(({ tag }) => tag.kind === kind);
    const shown = ofKind.filter(matching);
    return (
      <Section key={kind} title={KIND_WORDS[kind].many} aside={KIND_WORDS[kind].meaning} rows>
        <Folded items={shown} first={ROWS_AT_FIRST} name={`${kind}s`}>
          {row}
        </Folded>
        {search && shown.length === 0 ? (
          <Text tone="soft" style={{ paddingTop: space.m }}>{`No ${kind} has that in its name.`}</Text>
        ) : null}
        {!search && ofKind.length < ENOUGH_TAGS && (
          <Starters kind={kind} few={ofKind.length > 0} onAdded={pin} />
        )}
      </Section>
    );
  });

  return (
    <Screen
      full
      title="Boosters & Drainers"
      subtitle={
        active.some(hasBadge)
          ? 'A badge shows the difference in next-day strain. Plus is harder, minus is easier.'
          : 'Log what happens in a day, and see what the day after tends to be like.'
      }
    >
      <Stack>
        <Inline>
          <Button icon={Plus} label="Add your own" onPress={() => setAdding(true)} />
        </Inline>
        {(journal.tags.length >= SEARCH_FROM_TAGS || search !== '') && (
          <Field
            label="Find by name"
            value={search}
            onChangeText={setSearch}
            inputMode="search"
            autoCorrect={false}
          />
        )}
      </Stack>
      <Columns left={boosters} right={drainers} />
      {archived.length > 0 && (
        <Section title="Archived" rows>
          <Folded items={archived} first={ROWS_AT_FIRST / 2} name="archived">
            {row}
          </Folded>
        </Section>
      )}
      {adding && (
        <TagForm
          name={search}
          onClose={() => setAdding(false)}
          onSaved={(id) => {
            pin(id);
            setSearch('');
          }}
        />
      )}
    </Screen>
  );
}
