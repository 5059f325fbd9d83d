import { figure } from '@burnout/core/calendar';
import type { Journal } from '@burnout/core/journal';
import { countIn, exportFiles, exportNameAt, RESTORED_TABLES, tableName } from '@burnout/core/transfer';
import Download from 'lucide-react-native/icons/download';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useHistory, useJournal, useJournalLoad, useJournalStore } from '../../data/journal';
import { useAccount, useSession } from '../../data/session';
import { useFirstPull } from '../../data/sync';
import { files } from '../../platform/files';
import { afterPaint } from '../../ui/after-paint';
import { Button, Note, Row, Screen, Section, Text } from '../../ui';

function contentsOf(journal: Journal, scores: number): [name: string, count: number][] {
  const tables = RESTORED_TABLES.map((table): [string, number] => [
    tableName(table),
    countIn(journal, table),
  ]);
  return [...tables.filter(([, count]) => count > 0), ['Scores', scores]];
}

type Outcome = { state: 'idle' | 'working' | 'failed' } | { state: 'done'; name: string };

export function Export() {
  const journal = useJournal();
  const history = useHistory();
  const store = useJournalStore();
  const session = useSession();
  const account = useAccount().data;
  const { pulledOnce, fetching } = useFirstPull();
  const { damaged } = useJournalLoad();
  const [outcome, setOutcome] = useState<Outcome>({ state: 'idle' });
  const shares = files.usesShareSheet;

  async function exportAll() {
    if (session.status !== 'signedIn') return;
    setOutcome({ state: 'working' });
    const now = new Date();
    const name = exportNameAt(now);
    const profile = {
      userId: session.userId,
      email: session.email,
      createdAt: account?.createdAt ?? null,
      role: account?.role ?? null,
      organisation: account?.org?.name ?? null,
    };
    try {
      await afterPaint();
      const entries = await store.rows();
      const makeFiles = () => exportFiles(entries, profile, now.toISOString());
      setOutcome((await files.saveZip(name, makeFiles)) ? { state: 'done', name } : { state: 'idle' });
    } catch {
      setOutcome({ state: 'failed' });
    }
  }

  return (
    <Screen
      title="Export"
      subtitle="Everything you have logged, in one ZIP."
      footer={
        <>
          {outcome.state === 'failed' && (
            <Note
              problem
              text="The export could not be made. Free some space and try again. Your entries are safe."
            />
          )}
          {outcome.state === 'done' && (
            <Text
              variant="small"
              tone="soft"
              center
              role="status"
            >{`${shares ? 'Shared' : 'Sent to your downloads'}: ${outcome.name}`}</Text>
          )}
          <Button
            kind="main"
            icon={shares ? Share : Download}
            label={shares ? 'Share ZIP' : 'Download ZIP'}
            busy={outcome.state === 'working'}
            disabled={fetching}
            onPress={exportAll}
          />
        </>
      }
    >
      <Text>
        Each part comes as CSV, for a spreadsheet, and as JSON. Importing the ZIP brings it all back.
      </Text>
      <Note
        icon={LockOpen}
        text="The ZIP is not encrypted, so put it somewhere private. It is made on this device, and the app keeps no copy."
      />
      {(!pulledOnce || damaged > 0) && (
        <Note text="This device may not have all your entries yet. For a full export, connect and wait for it to sync." />
      )}
      <Section title="What is in it" rows>
        {contentsOf(journal, history.rated.filter(({ value }) => value !== null).length).map(
          ([name, count]) => (
            <Row key={name} title={name} value={journal.complete ? figure(count) : '…'} />
          ),
        )}
        <Row title="Your profile and settings" />
      </Section>
    </Screen>
  );
}
