import { joinLink, launchMessage } from '@burnout/core/teams';
import { useAuth } from '../../data/session';
import { useAdminActions, type Org } from '../../data/team';
import { Section, Text } from '../../ui';
import { Code } from './Code';
import { Confirm } from './Confirm';

/** `first`: there is nothing to read yet, so inviting people is the screen's main action. */
export function InviteCode({ org, first }: { org: Org; first: boolean }) {
  const { newInviteCode } = useAdminActions();
  const { serverAddress } = useAuth();
  const code = org.inviteCode;
  if (!code) return null;
  return (
    <Section title="Invite code">
      <Text tone="soft">Anyone who has this code can join. You will see how many have, and never who.</Text>
      <Code
        code={code}
        name="invite code"
        main={first}
        message={launchMessage(org.name, joinLink(serverAddress, code), code)}
      />
      <Confirm
        button={{ kind: 'quiet', label: 'Regenerate code' }}
        question="Regenerate the invite code?"
        consequence="The current code, its links and its QR codes stop working at once. Everyone who has joined stays in."
        verb="Regenerate"
        action={() => newInviteCode(org, '/org/invite-code')}
        done="New code made. The old one has stopped working."
      />
    </Section>
  );
}
