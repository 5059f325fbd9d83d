import { instantInWords } from '@burnout/core/calendar';
import { View } from 'react-native';
import { useServerAction } from '../../data/server-action';
import { useAccount, useAuth } from '../../data/session';
import { useAdminActions, type Org } from '../../data/team';
import { Button, Inline, Problem, Row, Section, Stack, Text } from '../../ui';
import { Code } from './Code';
import { Confirm } from './Confirm';

export function Admins({ org }: { org: Org }) {
  const { removeAdmin } = useAdminActions();
  const own = useAccount().data!;
  return (
    <Section title="Admins" rows>
      <Stack>
        <View>
          <Row
            title="You"
            detail={
              org.lastAdmin
                ? 'The only admin. With a second, the organisation carries on if you leave.'
                : own.email
            }
            control={
              !org.lastAdmin && (
                <View>
                  <Confirm
                    button={{ kind: 'quiet', label: 'Step down' }}
                    question="Step down as an admin?"
                    consequence="You stay a member. Only another admin can make you one again."
                    verb="Step down"
                    action={() => removeAdmin(own.userId)}
                    done="You are no longer an admin"
                  />
                </View>
              )
            }
          />
          {org.otherAdmins.map(({ userId, email }) => (
            <Row
              key={userId}
              title={email}
              control={
                <View>
                  <Confirm
                    button={{ kind: 'quiet', label: 'Remove', spoken: `Remove ${email}` }}
                    question={`Remove ${email} as an admin?`}
                    consequence={`They stay a member, and know the invite code. If they have left the firm, ask everyone to rejoin next.${org.adminCode ? ' The admin code stops working too.' : ''}`}
                    verb="Remove"
                    action={() => removeAdmin(userId)}
                    done="Admin removed"
                  />
                </View>
              }
            />
          ))}
        </View>
        <AdminCode org={org} />
      </Stack>
    </Section>
  );
}

function AdminCode({ org }: { org: Org }) {
  const { makeAdminCode, cancelAdminCode } = useAdminActions();
  const { serverAddress } = useAuth();
  const making = useServerAction(() => makeAdminCode(org));
  const cancelling = useServerAction(cancelAdminCode);
  const live = org.adminCode;
  return (
    <>
      {live?.adminCode ? (
        <Code
          code={live.adminCode}
          name="admin code"
          message={`You are invited to be an admin of ${org.name}. Sign in to Burnout Score Tracker at ${serverAddress}, open Settings, then Organisation, and enter the code ${live.adminCode}`}
        />
      ) : null}
      {live && (
        <Text variant="small" tone="soft" role="status">
          {`${live.adminCode ? 'This code' : 'An earlier code, which cannot be shown,'} makes one person an admin, until ${instantInWords(Date.parse(live.expiresAt))}.`}
        </Text>
      )}
      <Problem text={(making.error ?? cancelling.error)?.message} />
      <Inline wrap gap="l">
        <Button
          kind="quiet"
          label={live ? 'Replace this admin code' : 'Make a one-time admin code'}
          busy={making.busy}
          onPress={() => making.run()}
        />
        {live && (
          <Button kind="quiet" label="Cancel it" busy={cancelling.busy} onPress={() => cancelling.run()} />
        )}
      </Inline>
    </>
  );
}
