import { fullDate, type LocalDate } from '@burnout/core/calendar';
import {
  comparisonsOf,
  SUMMARY_LENGTHS,
  summaryOf,
  summaryPage,
  type SummaryLength,
} from '@burnout/core/transfer';
import FileText from 'lucide-react-native/icons/file-text';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState } from 'react';
import { useNow } from '../../data/clock';
import { useHistory, useJournal } from '../../data/journal';
import { files } from '../../platform/files';
import { Button, Empty, Note, Row, Screen, Section, Segmented, Stack, Text } from '../../ui';
import { Reflections } from './Reflections';

const LENGTHS = SUMMARY_LENGTHS.map((value) => ({ value, label: `Last ${value} days` }));

export function Summary() {
  const journal = useJournal();
  const history = useHistory();
  const today = useNow().localDate;
  const [length, setLength] = useState<SummaryLength>(30);
  const [ticked, setTicked] = useState<ReadonlySet<LocalDate>>(new Set());
  const [state, setState] = useState<'idle' | 'working' | 'failed'>('idle');
  const summary = useMemo(
    () => summaryOf(journal, history, today, length),
    [journal, history, today, length],
  );
  const { strain, ratings, sleep } = comparisonsOf(summary);
  const hasEntries = summary.period.checkInDays > 0;
  const shares = files.hands === 'share';

  async function print() {
    setState('working');
    try {
      await files.printPage(`wellbeing-summary-${today}`, summaryPage(summary, ticked));
      setState('idle');
    } catch {
      setState('failed');
    }
  }

  return (
    <Screen
      title="Summary for a doctor"
      subtitle="One page to take to an appointment."
      footer={
        hasEntries && (
          <>
            {state === 'failed' && <Note problem text="The page could not be made. Please try again." />}
            <Button
              kind="main"
              icon={shares ? Share : Printer}
              label={shares ? 'Share as PDF' : 'Print or save as PDF'}
              busy={state === 'working'}
              onPress={print}
            />
          </>
        )
      }
    >
      <Stack gap="s">
        <Segmented label="Period" options={LENGTHS} value={length} onChange={setLength} />
        <Text variant="small" tone="soft">
          {`${fullDate(summary.period.first)} to ${fullDate(today)}`}
        </Text>
      </Stack>
      {hasEntries ? (
        <>
          <Section title="On the page" aside="Ratings are out of 5" rows>
            {[...strain, ...ratings, ...sleep].map(
              ({ name, now, before }) =>
                now !== null && (
                  <Row
                    key={name}
                    title={name}
                    value={now}
                    detail={before === null ? undefined : `The ${length} days before: ${before}`}
                  />
                ),
            )}
            {summary.tags.length > 0 && (
              <Row
                title="Boosters and drainers that matter"
                detail={summary.tags.map(({ tag }) => tag.name).join(', ')}
              />
            )}
          </Section>
          <Text tone="soft">
            The page also has the chart of your score, and how the score is made. It does not have your name
            or email address.
          </Text>
          <Reflections summary={summary} ticked={ticked} onChange={setTicked} />
        </>
      ) : (
        <Empty
          icon={FileText}
          title={`No check-ins in the last ${length} days`}
          text="Check in for a few days and the summary will be here. You do not need one to talk to a doctor."
        />
      )}
    </Screen>
  );
}
