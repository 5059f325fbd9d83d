import { instantInWords } from '@burnout/core/calendar';
import { useEffect, useState } from 'react';
import * as v from 'valibot';
import { useDeviceValue } from '../../data/journal';
import { useOrgActions, type Account } from '../../data/team';
import { openedJoinLink } from '../../platform/join-link';
import { Dialog } from '../../ui';

const DEADLINE = v.string();

interface Props {
  account: Account;
  /** Opens the Organisation screen. */
  open: () => void;
}

/** What a person must hear of their organisation, whichever screen they are on. */
export function Notices({ account, open }: Props) {
  const [invited] = useState(() => openedJoinLink.read() !== null);
  useEffect(() => {
    if (invited) open();
  }, [invited, open]);
  if (invited) return null;
  if (account.orgEnded || account.membershipLapsed) return <Ended lapsed={account.membershipLapsed} />;
  const deadline = account.membership?.rejoinBy;
  return deadline && account.org ? <Rejoin name={account.org.name} deadline={deadline} open={open} /> : null;
}

export function rejoinWords(deadline: string): string {
  return `To stay, enter the new code from your employer by ${instantInWords(Date.parse(deadline))}. Otherwise you leave then, and keep all your own data.`;
}

/** Shown once on each device. The Organisation screen goes on saying it. */
function Rejoin({ name, deadline, open }: { name: string; deadline: string; open: () => void }) {
  const told = useDeviceValue('told-to-rejoin', DEADLINE);
  if (!told.loaded || told.value === deadline) return null;
  // If this cannot be stored, the notice comes back, which does no harm.
  const close = () => void told.set(deadline).catch(() => undefined);
  return (
    <Dialog
      title={`${name} has asked everyone to rejoin`}
      text={rejoinWords(deadline)}
      action={{
        label: 'Enter the code',
        onPress() {
          close();
          open();
        },
      }}
      cancelLabel="Later"
      onCancel={close}
    />
  );
}

/** Shown once, on whichever device the person opens first. */
function Ended({ lapsed }: { lapsed: boolean }) {
  const { forgetEnded } = useOrgActions();
  const [read, setRead] = useState(false);
  if (read) return null;
  const why = lapsed ? 'The time to rejoin has passed' : 'Its last admin has left';
  return (
    <Dialog
      title={lapsed ? 'You are no longer in your organisation' : 'Your organisation has ended'}
      text={`${why}, so your score no longer counts towards a team. All your own data is kept, and the app works just as before.${lapsed ? ' With the new code, you can join again in Settings.' : ''}`}
      cancelLabel="OK"
      onCancel={() => {
        setRead(true);
        // Offline, the notice comes back at a later start, which does no harm.
        forgetEnded().catch(() => undefined);
      }}
    />
  );
}
