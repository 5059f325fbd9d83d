import { useState } from 'react';
import { useAccount } from '../../data/session';
import { useOrgActions } from '../../data/team';
import { Dialog } from '../../ui';

/** Tells a member, once and on whichever device they open first, that their organisation is gone. */
export function OrganisationEnded() {
  return useAccount().data?.orgEnded ? <Notice /> : null;
}

function Notice() {
  const { forgetEnded } = useOrgActions();
  const [read, setRead] = useState(false);
  if (read) return null;
  return (
    <Dialog
      title="Your organisation has ended"
      text="Its last admin has left, so your score no longer counts towards a team. All your own data is kept, and the app works just as before."
      cancelLabel="OK"
      onCancel={() => {
        setRead(true);
        // Offline, the notice comes back at a later start, which does no harm.
        forgetEnded().catch(() => undefined);
      }}
    />
  );
}
