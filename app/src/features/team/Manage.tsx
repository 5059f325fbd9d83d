import { instantInWords } from '@burnout/core/calendar';
import { counted } from '@burnout/core/journal';
import { useState } from 'react';
import { useAccount } from '../../data/session';
import { useAdminActions, type Org } from '../../data/team';
import { Columns, Note, Row, Section, Text } from '../../ui';
import { Admins } from './Admins';
import { Confirm } from './Confirm';
import { OrgScreen } from './ForAdmins';
import { MAX_NAME, Teams } from './Teams';
import { TextDialog } from './TextDialog';

const MAX_CONTACT = 300;

export function Manage() {
  return (
    <OrgScreen title="Manage">
      {(org) => (
        <Columns
          left={
            <>
              <Details org={org} />
              <Teams org={org} />
            </>
          }
          right={
            <>
              <Admins org={org} />
              <Leavers org={org} />
            </>
          }
        />
      )}
    </OrgScreen>
  );
}

function Details({ org }: { org: Org }) {
  const { changeOrg } = useAdminActions();
  const contact = useAccount().data?.membership?.supportContact ?? '';
  const [editing, setEditing] = useState<'name' | 'contact' | null>(null);
  const close = () => setEditing(null);
  return (
    <Section title="Organisation" rows>
      <Row title="Name" detail={org.name} onPress={() => setEditing('name')} />
      <Row
        title="Support contact"
        detail={contact || 'None yet. Members would see it in Support.'}
        onPress={() => setEditing('contact')}
      />
      {editing === 'name' && (
        <TextDialog
          title="Rename the organisation"
          label="Organisation name"
          limit={MAX_NAME}
          stored={org.name}
          save={(name) => changeOrg({ name })}
          onClose={close}
        />
      )}
      {editing === 'contact' && (
        <TextDialog
          title="Support contact"
          label="Whom staff can turn to"
          hint="Such as your assistance programme, with its number and hours."
          limit={MAX_CONTACT}
          stored={contact}
          save={(supportContact) => changeOrg({ supportContact })}
          onClose={close}
        />
      )}
    </Section>
  );
}

function Leavers({ org }: { org: Org }) {
  const { newInviteCode } = useAdminActions();
  const { rejoining } = org;
  return (
    <Section title="Leavers">
      {rejoining ? (
        <Note
          title={`${counted(rejoining.waiting, 'member')} yet to rejoin`}
          text={`Send the new code, ${org.inviteCode}, to your staff. Whoever has not entered it by ${instantInWords(Date.parse(rejoining.deadline))} is dropped.`}
        />
      ) : (
        <Text tone="soft">
          There is no member list. To clear people who have left, or who got hold of the code, ask everyone to
          rejoin.
        </Text>
      )}
      <Confirm
        button={{ label: 'Ask everyone to rejoin' }}
        question="Ask everyone to rejoin?"
        consequence={`You get a new code to send to your staff, and the old one stops at once. Members who have not entered it in 14 days are dropped. Admins stay, and so do past figures.${rejoining ? ' Those who have already rejoined must do so again.' : ''}`}
        verb="Make the new code"
        action={() => newInviteCode(org, '/org/rejoin')}
        done="New code made. Send it to your staff."
      />
    </Section>
  );
}
