import { addDays, between, type LocalDate } from '@burnout/core/calendar';
import { awaitsAnswer, DAYS_ON_SHOW } from '@burnout/core/insights';
import { focusAfter, isReviewFresh, lastEndedWeek } from '@burnout/core/review';
import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useJournal } from '../../data/journal';
import { useFirstPull } from '../../data/sync';
import { laterPart, Row, Section } from '../../ui';

const TopFinding = laterPart(async () => (await import('./TopFinding')).TopFinding);

const titled = (rows: ReactNode) => (
  <Section title="This week" rows>
    {rows}
  </Section>
);

/** The last review or its focus, a habit kept from the latest experiment, and the top finding, under one heading. */
export function ThisWeek({ today, tested }: { today: LocalDate; tested: string | undefined }) {
  const { navigate } = useNavigation();
  const journal = useJournal();
  const { fetching } = useFirstPull();
  const { days, experiments } = journal;
  const week = lastEndedWeek(days, today);
  const focus = focusAfter(journal, week);
  // Once the focus is under test, only the experiment says on which days to do it.
  const reviewed = focus ? focus !== tested : isReviewFresh(days, today);
  const latest = experiments.find((one) => experiments.every(({ localDate }) => localDate <= one.localDate));
  const habit = latest?.answer === 'kept' && latest;
  // A pattern cannot be checked against part of a history.
  const waiting =
    !fetching &&
    between(days, addDays(today, -DAYS_ON_SHOW), addDays(today, 1)).some(
      ({ insight }) => insight && awaitsAnswer(insight, today),
    );
  // Only the lazily loaded TopFinding knows whether its pattern still holds, so it is given the heading to draw.
  if (!reviewed && !habit) return waiting && <TopFinding advise wrap={titled} />;
  return titled(
    <>
      {reviewed && (
        <Row
          icon={CalendarCheck}
          title={focus ?? 'Your weekly review is ready'}
          detail={focus ? 'Your focus' : undefined}
          onPress={() => navigate('Review', { week })}
        />
      )}
      {habit && (
        <Row
          icon={Repeat}
          title={habit.action}
          detail="A habit you kept"
          onPress={() => navigate('Experiment', { localDate: habit.localDate })}
        />
      )}
      {waiting && <TopFinding advise={!focus} />}
    </>,
  );
}
