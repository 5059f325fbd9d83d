import { fullDate, type LocalDate } from '@burnout/core/calendar';
import {
  glanceOf,
  OWN_LINE_LIMITS,
  SUMMARY_LENGTHS,
  summaryOf,
  summaryPage,
  type OwnLines,
  type SummaryLength,
} from '@burnout/core/transfer';
import FileText from 'lucide-react-native/icons/file-text';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { useNow } from '../../data/clock';
import { useDeviceValue, useHistory, useJournal } from '../../data/journal';
import { useFirstPull } from '../../data/sync';
import { files } from '../../platform/files';
import {
  Button,
  Columns,
  Empty,
  Field,
  Note,
  overLimit,
  Row,
  Screen,
  Section,
  Segmented,
  space,
  Stack,
  Text,
  trySaving,
  useWide,
} from '../../ui';
import { Reflections } from './Reflections';

const LENGTHS = SUMMARY_LENGTHS.map((value) => ({ value, label: `Last ${value} days` }));
const OWN_LINES_SCHEMA = v.object({ name: v.string(), help: v.string() });

export function Summary() {
  const journal = useJournal();
  const history = useHistory();
  const wide = useWide();
  const { fetching } = useFirstPull();
  const today = useNow().localDate;
  const [length, setLength] = useState<SummaryLength>(30);
  const [ticked, setTicked] = useState<ReadonlySet<LocalDate>>(new Set());
  const [state, setState] = useState<'idle' | 'working' | 'failed'>('idle');
  const summary = useMemo(
    () => summaryOf(journal, history, today, length),
    [journal, history, today, length],
  );
  const stored = useDeviceValue('summary-lines', OWN_LINES_SCHEMA);
  const [typed, setTyped] = useState<OwnLines | null>(null);
  const own = typed ?? stored.value ?? { name: '', help: '' };
  const write = (lines: OwnLines) => {
    setTyped(lines);
    void trySaving(stored.set(lines));
  };
  const tooLong = overLimit(own.name, OWN_LINE_LIMITS.name) || overLimit(own.help, OWN_LINE_LIMITS.help);
  const tagNames = summary.tags.map(({ tag }) => tag.name).join(', ');
  const hasEntries = summary.period.checkInDays > 0;
  const shares = files.usesShareSheet;

  async function print() {
    setState('working');
    try {
      await files.printPage(`wellbeing-summary-${today}`, summaryPage(summary, ticked, own));
      setState('idle');
    } catch {
      setState('failed');
    }
  }

  return (
    <Screen
      full
      title="Summary for a doctor"
      subtitle="One page to take to an appointment."
      footer={
        hasEntries && (
          <Stack gap="s" style={wide && styles.underRightColumn}>
            {state === 'failed' && <Note problem text="The page could not be made. Please try again." />}
            {tooLong && <Note problem text="Shorten what you typed, so that it fits the page." />}
            <Button
              kind="main"
              icon={shares ? Share : Printer}
              label={shares ? 'Share as PDF' : 'Print or save as PDF'}
              busy={state === 'working'}
              disabled={tooLong || fetching}
              onPress={print}
            />
          </Stack>
        )
      }
    >
      <Stack gap="s" style={wide && styles.overLeftColumn}>
        <Segmented label="Period" options={LENGTHS} value={length} onChange={setLength} />
        <Text variant="small" tone="soft">{`${fullDate(summary.period.first)} to ${fullDate(today)}`}</Text>
      </Stack>
      {hasEntries ? (
        <Columns
          left={
            <Section title="The page opens with" rows>
              {glanceOf(summary).map(({ name, text }) => (
                <Row key={name} title={name} detail={text} />
              ))}
              <Text variant="small" tone="soft" style={{ paddingTop: space.s }}>
                {`It also has the chart of your score, and your average ratings and sleep.${tagNames && ` It names these tags: ${tagNames}.`}`}
              </Text>
            </Section>
          }
          right={
            <>
              <Section title="In your own words" aside="Optional">
                <Field
                  label="Name"
                  autoComplete="name"
                  limit={OWN_LINE_LIMITS.name}
                  value={own.name}
                  onChangeText={(name) => write({ ...own, name })}
                />
                <Field
                  label="What I want help with"
                  hint="Both stay on this device. Your email address is never on the page."
                  multiline
                  limit={OWN_LINE_LIMITS.help}
                  value={own.help}
                  onChangeText={(help) => write({ ...own, help })}
                />
              </Section>
              <Reflections summary={summary} ticked={ticked} onChange={setTicked} />
            </>
          }
        />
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

const styles = StyleSheet.create({
  overLeftColumn: { marginEnd: '50%', paddingEnd: space.xxl / 2 },
  underRightColumn: { marginStart: '50%', paddingStart: space.xxl / 2 },
});
