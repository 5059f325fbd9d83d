import { CHECK_IN_NAMES, fullDate, weekdayName, type CheckInKind } from '@burnout/core/calendar';
import { counted, type Table } from '@burnout/core/journal';
import type { Unsent } from '@burnout/core/sync';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useJournal } from '../../data/journal';
import { useUnsent } from '../../data/sync';
import { Button, Dialog, IconButton, Row, Section, Stack, Text, toast, trySaving } from '../../ui';

const SHOWN = 20;
const NAMES: Record<Exclude<Table, 'checkins'>, string> = {
  goals: 'Goal',
  reflections: 'Reflection',
  tags: 'Booster or drainer',
  taglogs: 'Booster or drainer',
  healthdays: 'Health summary',
  scores: 'Score',
  insights: 'Insight',
  settings: 'Settings',
};

/** What the account does not have yet, by name and date. */
export function UnsentChanges() {
  const { changes, discard } = useUnsent();
  const [discarding, setDiscarding] = useState<Unsent[] | null>(null);
  const refused = changes.filter((change) => change.refused !== undefined);
  const waiting = changes.filter((change) => change.refused === undefined);
  const confirm = async (chosen: Unsent[]) => {
    setDiscarding(null);
    if (await trySaving(discard(chosen))) toast('Discarded');
  };
  return (
    <>
      {refused.length > 0 && (
        <Stack>
          <Changes
            title="Refused by the server"
            changes={refused}
            onDiscard={(one) => setDiscarding([one])}
          />
          <Text variant="small" tone="soft">
            Refused entries stay on this device, and are tried again each time the app starts. If a date is
            wrong, check this device’s clock.
          </Text>
          {refused.length > 1 && (
            <Button kind="quiet" label="Discard all" onPress={() => setDiscarding(refused)} />
          )}
        </Stack>
      )}
      {waiting.length > 0 && <Changes title="Waiting to be sent" changes={waiting} />}
      {discarding && (
        <Dialog
          title={`Discard ${discarding.length > 1 ? `${discarding.length} entries` : 'this entry'}?`}
          text="This device has the only copy, so it cannot be undone. Any earlier version in your account comes back."
          action={{ label: 'Discard', kind: 'final', onPress: () => confirm(discarding) }}
          cancelLabel="Keep"
          onCancel={() => setDiscarding(null)}
        />
      )}
    </>
  );
}

interface ChangesProps {
  title: string;
  changes: Unsent[];
  onDiscard?: (change: Unsent) => void;
}

/** The server's reason starts with the name of a field. */
const inWords = (reason: string) =>
  `${reason.replace(/^localDate: /, 'The date ').replace(/^(\w+): /, 'The $1 ')}.`;

// Settings and tags have no date, and come first.
const dateOf = ({ key }: Unsent) => key.localDate ?? '9';
const newestFirst = (a: Unsent, b: Unsent) => Number(dateOf(a) < dateOf(b)) - Number(dateOf(a) > dateOf(b));

function Changes({ title, changes, onDiscard }: ChangesProps) {
  const { tags } = useJournal();
  const nameOf = ({ table, key }: Unsent) =>
    table === 'checkins'
      ? CHECK_IN_NAMES[key.kind as CheckInKind]
      : (tags.find(({ id }) => id === (key.tagId ?? key.id))?.name ?? NAMES[table]);
  return (
    <Section title={title} aside={counted(changes.length, 'change')} rows>
      {[...changes]
        .sort(newestFirst)
        .slice(0, SHOWN)
        .map((change) => {
          const name = nameOf(change);
          const { localDate } = change.key;
          // Always with the year, since a wrong clock is the usual cause of a refusal.
          const date = localDate && `${weekdayName(localDate)} ${fullDate(localDate)}`;
          return (
            <Row
              key={JSON.stringify([change.table, change.key])}
              title={name}
              detail={[date, change.refused && inWords(change.refused)].filter(Boolean).join('\n')}
              value={change.removed ? 'Removed' : undefined}
              control={
                onDiscard && (
                  <IconButton
                    icon={Trash}
                    label={['Discard', name, date].filter(Boolean).join(' ')}
                    onPress={() => onDiscard(change)}
                  />
                )
              }
            />
          );
        })}
      {changes.length > SHOWN && <Row title={`And ${changes.length - SHOWN} more`} />}
    </Section>
  );
}
