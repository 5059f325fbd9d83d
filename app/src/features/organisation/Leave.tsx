import { useState } from 'react';
import { useServerAction } from '../../data/server-action';
import { useDeparture, useOrgActions } from '../../data/team';
import { Button, Dialog, Note, Problem, toast } from '../../ui';

export function Leave({ name }: { name: string }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button label="Leave organisation" onPress={() => setAsking(true)} />
      {asking && <Question name={name} onClose={() => setAsking(false)} />}
    </>
  );
}

/** Mounted when it opens, so that it asks afresh whether this is the last admin. */
function Question({ name, onClose }: { name: string; onClose: () => void }) {
  const { leave } = useOrgActions();
  const { warning, depart } = useDeparture();
  const leaving = useServerAction(async () => {
    await depart(leave);
    toast(`You have left ${name}`);
  });
  return (
    <Dialog
      title={`Leave ${name}?`}
      text="Your score stops counting towards the team's figures. You keep all your own data."
      action={{
        kind: warning ? 'final' : 'main',
        label: 'Leave',
        busy: leaving.busy,
        onPress: () => leaving.run(),
      }}
      onCancel={onClose}
    >
      {warning && <Note {...warning} />}
      <Problem text={leaving.error?.message} />
    </Dialog>
  );
}
