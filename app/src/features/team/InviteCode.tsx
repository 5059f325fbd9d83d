import { useState } from 'react';
import { useServerAction } from '../../data/server-action';
import { useOrgActions, type Org } from '../../data/team';
import { Button, Dialog, Problem, Section, Text, toast } from '../../ui';
import { Code } from './Code';

/** `first`: there is nothing to read yet, so inviting people is the screen's main action. */
export function InviteCode({ org, first }: { org: Org; first: boolean }) {
  const { regenerateInviteCode } = useOrgActions();
  const [asking, setAsking] = useState(false);
  const regeneration = useServerAction(async () => {
    await regenerateInviteCode(org);
    setAsking(false);
    toast('New code made. The old one has stopped working.');
  });
  if (!org.inviteCode) return null;
  return (
    <Section title="Invite code">
      <Text tone="soft">Anyone who has this code can join. You will see how many have, and never who.</Text>
      <Code
        code={org.inviteCode}
        name="invite code"
        main={first}
        invitation={`You are invited to join ${org.name}. It is your choice, and we see only figures for the whole team.`}
      />
      <Button
        kind="quiet"
        label="Regenerate code"
        onPress={() => {
          regeneration.reset();
          setAsking(true);
        }}
      />
      {asking && (
        <Dialog
          title="Regenerate the invite code?"
          text="The current code stops working at once. Everyone who has joined stays in."
          action={{ label: 'Regenerate', busy: regeneration.busy, onPress: () => regeneration.run() }}
          onCancel={() => setAsking(false)}
        >
          <Problem text={regeneration.error?.message} />
        </Dialog>
      )}
    </Section>
  );
}
