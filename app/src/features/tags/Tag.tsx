import { counted } from '@burnout/core/journal';
import {
  againstKindSentence,
  countedDays,
  EFFECT_WINDOW_DAYS,
  effectSentence,
  evidenceSentence,
  hasBadge,
  MIN_DAYS_EACH_SIDE,
  type TagEffect,
} from '@burnout/core/tags';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import TagGlyph from 'lucide-react-native/icons/tag';
import { useNow } from '../../data/clock';
import { useHistory, useJournal } from '../../data/journal';
import { useTagEffects } from '../../data/findings';
import { Button, Columns, Empty, Progress, Screen, Section, Stack, Text } from '../../ui';
import { DayDots } from './DayDots';
import { DayList } from './DayList';
import { EffectBadge } from './EffectBadge';
import { KIND_WORDS } from './kinds';
import { Manage } from './Manage';
import { RecentLogs } from './RecentLogs';
import { WhatToTry } from './WhatToTry';

/** One tag, and the days behind its number. */
export function Tag({ route }: StaticScreenProps<{ id: string }>) {
  const navigation = useNavigation();
  const journal = useJournal();
  const history = useHistory();
  const today = useNow().localDate;
  const found = useTagEffects().find(({ tag }) => tag.id === route.params.id);
  if (!found) {
    return (
      <Screen title="Not found">
        <Empty
          icon={TagGlyph}
          title="This one is no longer here"
          text="It was deleted, or joined with another of the same name."
        >
          <Button label="See all boosters and drainers" onPress={() => navigation.navigate('Tags')} />
        </Empty>
      </Screen>
    );
  }

  const { tag, logCount, means } = found;
  const days = countedDays(journal, history, today, EFFECT_WINDOW_DAYS).reverse();
  const logged = days.filter((day) => day.tagIds.includes(tag.id));
  const unlogged = days.filter((day) => !day.tagIds.includes(tag.id));
  return (
    <Screen
      full
      title={tag.name}
      subtitle={`${KIND_WORDS[tag.kind].one} · ${counted(logCount, 'log')}${tag.archived ? ' · Archived' : ''}`}
    >
      <Columns
        left={
          <>
            <Reading found={found} />
            {means && (
              <Section title="Strain on the next day" aside="One dot a day">
                <DayDots title="After days with it" days={logged} mean={means.logged} />
                <DayDots title="After days without" days={unlogged} mean={means.unlogged} />
              </Section>
            )}
            {!tag.archived && (
              <WhatToTry
                tag={tag}
                withAdvice={tag.kind === 'drainer' && hasBadge(found) && !found.againstKind}
                today={today}
              />
            )}
            {!tag.archived && <RecentLogs tagId={tag.id} />}
          </>
        }
        right={
          <>
            <DayList title="Days with it" days={logged} first={5} today={today} />
            <DayList title="Days without" days={unlogged} first={3} today={today} />
            <Text variant="small" tone="soft">
              {`Each figure is the next day's strain. The lists cover the last ${EFFECT_WINDOW_DAYS} days. A day counts if you entered something, and checked in the day after. Leave and sick days are left out.`}
            </Text>
            <Manage found={found} />
          </>
        }
      />
    </Screen>
  );
}

function headlineOf({ matters, effect, evidence }: TagEffect): string {
  if (!matters || evidence === 'unlikely') return 'No clear link with the next day';
  return `The days after it were ${effect! > 0 ? 'harder' : 'easier'}`;
}

function Reading({ found }: { found: TagEffect }) {
  const share = Math.min(found.loggedDays, found.unloggedDays) / MIN_DAYS_EACH_SIDE;
  const notes = [againstKindSentence(found), evidenceSentence(found)].filter((note) => note !== null);
  return (
    <Stack>
      <EffectBadge found={found} />
      <Text variant="heading">{found.means ? headlineOf(found) : effectSentence(found)}</Text>
      {found.means && <Text>{effectSentence(found)}</Text>}
      {!found.means && <Progress label="Days towards a comparison" share={share} />}
      {found.matters && <Text tone="soft">{`${notes.join(' ')} A link is not proof of a cause.`}</Text>}
    </Stack>
  );
}
