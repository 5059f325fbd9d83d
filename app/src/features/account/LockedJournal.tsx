import { fullDate } from '@burnout/core/calendar';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { useKeys, useKeyStatus, useMerging, type Unlock } from '../../data/keys';
import { useServerAction } from '../../data/server-action';
import {
  Button,
  Dialog,
  Empty,
  IconButton,
  Loading,
  Note,
  Problem,
  Row,
  Screen,
  Section,
  Text,
  toast,
  UnlockField,
} from '../../ui';
import { SessionEnded } from './SessionEnded';

function datesOf({ firstDate, lastDate }: { firstDate?: string | null; lastDate?: string | null }): string {
  if (!firstDate || !lastDate) return 'Settings and tags, with no entries.';
  if (firstDate === lastDate) return `Entries of ${fullDate(firstDate)}.`;
  return `Entries from ${fullDate(firstDate)} to ${fullDate(lastDate)}.`;
}

/** Journals from before a reset that nothing has opened yet. */
export function LockedJournal() {
  const withKeys = useKeys();
  const { status, error, refresh } = useKeyStatus();
  const merging = useMerging();
  const [typed, setTyped] = useState<Unlock>({ by: 'recoveryKey', typed: '' });
  const [deleting, setDeleting] = useState<{ id: string; dates: string } | null>(null);
  useEffect(() => void refresh(), [refresh]);

  const unlock = useServerAction(async () => {
    await withKeys((keys) => keys.unlock(typed));
    setTyped({ ...typed, typed: '' });
    await refresh();
  });
  const deletion = useServerAction(async (id: string) => {
    await withKeys((keys) => keys.deleteLocked(id));
    await refresh();
    setDeleting(null);
    toast('Locked journal deleted');
  });
  const locked = status?.lockedJournals;
  const canOpen = locked?.some(({ damaged }) => !damaged);

  return (
    <Screen title="Locked journal">
      <SessionEnded />
      {!status && <Problem text={error?.message} />}
      {merging === 'running' && <Loading text="Bringing your earlier entries back…" />}
      {merging === 'waiting' && (
        <Note text="It is open. Its entries come back as soon as the server answers." />
      )}
      {merging === 'none' && locked?.length === 0 && (
        <Empty
          icon={LockKeyholeOpen}
          title={unlock.done ? 'Your entries are back' : 'Nothing is locked'}
          text="Everything in your account is in your journal."
        />
      )}
      {!!locked?.length && (
        <Text>
          {canOpen
            ? 'Your journal from before the password reset is locked. Open it here, or sign in on a device that still has it, and its entries come back.'
            : 'Your earlier entries are back, apart from some that are damaged. If another device still has them, sign in there.'}
        </Text>
      )}
      {canOpen && (
        <>
          <UnlockField
            value={typed}
            onChange={(value) => {
              setTyped(value);
              if (unlock.error) unlock.reset();
            }}
            onSubmit={() => unlock.run()}
            error={unlock.errorAt('unlock')}
          />
          <Problem text={unlock.errorAt()} />
          <Button kind="main" label="Open it" busy={unlock.busy} onPress={() => unlock.run()} />
        </>
      )}
      {!!locked?.length && (
        <Section title="Still locked" rows>
          {locked.map((journal) => (
            <Row
              key={journal.id}
              icon={LockKeyhole}
              title={datesOf(journal)}
              control={
                <IconButton
                  icon={Trash}
                  tone="soft"
                  label={`Delete it. ${datesOf(journal)}`}
                  onPress={() => setDeleting({ id: journal.id, dates: datesOf(journal) })}
                />
              }
            />
          ))}
        </Section>
      )}
      {deleting && (
        <Dialog
          title="Delete the locked journal?"
          text={`${deleting.dates} This cannot be undone. Your present journal stays as it is.`}
          action={{
            label: 'Delete for good',
            kind: 'final',
            busy: deletion.busy,
            onPress: () => deletion.run(deleting.id),
          }}
          cancelLabel="Keep it"
          onCancel={() => setDeleting(null)}
        >
          <Problem text={deletion.error?.message} />
        </Dialog>
      )}
    </Screen>
  );
}
