import { addDays, isLocalDate, mondayOf, weekdayName, type LocalDate } from '@burnout/core/calendar';
import { RATING_NAMES } from '@burnout/core/journal';
import {
  focusAfter,
  focusOffers,
  hasReview,
  lastEndedWeek,
  meanInWords,
  periodName,
  weakestWords,
  weekReviewOf,
  weekWords,
  type NotableDay,
  type WeekReview,
} from '@burnout/core/review';
import { round } from '@burnout/core/scoring';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useMemo } from 'react';
import { useNow } from '../../data/clock';
import { useHistory, useJournal } from '../../data/journal';
import { Columns, Loading, Pager, Row, Screen, Section, space, Stack, Text } from '../../ui';
import { Focus } from './Focus';
import { WeekBars } from './WeekBars';

/** Opens on the week of a date, or else on the last that ended, or on this one for someone new. */
export function Review({ route }: StaticScreenProps<{ week?: string } | undefined>) {
  const navigation = useNavigation();
  const today = useNow().localDate;
  const journal = useJournal();
  const history = useHistory();
  const ended = lastEndedWeek(journal.days, today);
  const asked = route.params?.week ?? '';
  const monday = mondayOf(
    isLocalDate(asked) && asked <= today ? asked : hasReview(journal.days, ended) ? ended : today,
  );
  const review = useMemo(() => weekReviewOf(journal, history, monday), [journal, history, monday]);
  const words = weekWords(review);
  const focus = focusAfter(journal, monday);
  const ownFocus = focusAfter(journal, addDays(monday, -7));

  // Weeks with no check-in are stepped over, so that an old diary is one tap back.
  const earlier = history.rated.filter(({ localDate }) => localDate < monday).pop()?.localDate;
  const later = history.rated.find(
    ({ localDate }) => localDate > review.sunday && localDate <= today,
  )?.localDate;
  const step = (label: string, date: LocalDate | undefined) => ({
    label,
    disabled: !date,
    onPress: () => date && navigation.navigate('Review', { week: mondayOf(date) }),
  });
  return (
    <Screen full title="Weekly review">
      <Columns
        left={
          <>
            <Stack gap="l">
              <Pager
                title={
                  periodName({ span: 7, first: monday, last: review.sunday }) +
                  (monday > ended ? ', so far' : '')
                }
                back={step('Earlier week', earlier)}
                forward={step('Later week', later)}
              />
              {journal.complete || review.ratedDays > 0 ? (
                <Stack gap="xs">
                  <Text variant="heading" level={2}>
                    {words.headline}
                  </Text>
                  <Text tone="soft">
                    {words.detail || 'Two days with a check-in are enough for a review.'}
                  </Text>
                </Stack>
              ) : (
                <Loading text="Opening your older entries…" />
              )}
              {review.ratedDays > 0 && <WeekBars strains={review.strains} today={today} />}
            </Stack>
            {review.extremes && (
              <Section title="Two days to learn from" aside="Strain" rows>
                <OneDay name="Hardest" day={review.extremes.hardest} />
                <OneDay name="Best" day={review.extremes.best} />
              </Section>
            )}
          </>
        }
        right={
          <>
            {review.ratedDays > 0 && <Weakest weakest={review.weakest} />}
            <Goals goals={review.goals} />
            {ownFocus && (
              <Section title="The focus you had" rows>
                <Row title={ownFocus} />
              </Section>
            )}
            {monday === ended && review.ratedDays > 0 && (
              <Focus monday={monday} focus={focus} offers={focusOffers(journal, review)} />
            )}
            {monday > ended && (
              <Section title="One focus for the week ahead">
                <Text tone="soft">You can choose it after Sunday’s evening check-in.</Text>
              </Section>
            )}
          </>
        }
      />
    </Screen>
  );
}

const namesOf = (tags: NotableDay['tags']) => tags.map((tag) => tag.name).join(', ');

function OneDay({ name, day }: { name: string; day: NotableDay }) {
  const { localDate, strain, tags, dayBefore, reflection } = day;
  const navigation = useNavigation();
  return (
    <Row
      title={`${name}: ${weekdayName(localDate)}`}
      detail={[namesOf(tags), dayBefore.length > 0 && `The day before: ${namesOf(dayBefore)}`]
        .filter(Boolean)
        .join('\n')}
      value={String(round(strain))}
      onPress={() => navigation.navigate('Day', { localDate })}
    >
      {reflection && (
        <Text variant="small" numberOfLines={3} style={{ fontStyle: 'italic', paddingTop: space.xs }}>
          {`“${reflection}”`}
        </Text>
      )}
    </Row>
  );
}

function Weakest({ weakest }: Pick<WeekReview, 'weakest'>) {
  return (
    <Section title="Your weakest rating" rows>
      {weakest ? (
        <Row
          title={RATING_NAMES[weakest.key]}
          detail={weakestWords(weakest)}
          value={`${meanInWords(weakest.key, weakest.mean)} of 5`}
        />
      ) : (
        <Row title="None" detail="Each one averaged 4 or better." />
      )}
    </Section>
  );
}

/** Goals that were not met are counted, and not listed. */
function Goals({ goals }: Pick<WeekReview, 'goals'>) {
  const done = goals.filter((goal) => goal.done);
  if (done.length === 0) return null;
  return (
    <Section title="Goals done" aside={`${done.length} of ${goals.length}`} rows>
      {[...new Set(done.map(({ text }) => text))].map((text) => (
        <Row key={text} icon={Check} title={text} />
      ))}
    </Section>
  );
}
