import { fullDate, wallClockAt } from '@burnout/core/calendar';
import { useState } from 'react';
import { useServerAction } from '../../data/server-action';
import { useOrgActions, type AdminCode, type Org } from '../../data/team';
import { Button, Problem, Section, Text } from '../../ui';
import { Code } from './Code';

export function Admins({ org }: { org: Org }) {
  const { makeAdminCode } = useOrgActions();
  const [made, setMade] = useState<AdminCode | null>(null);
  const making = useServerAction(async () => setMade(await makeAdminCode()));
  return (
    <Section title="Admins">
      <Text tone="soft">
        {org.lastAdmin
          ? 'You are the only admin. With a second, the organisation carries on if you leave.'
          : 'There is another admin besides you. Admins see this dashboard and can change the codes.'}
      </Text>
      {made && (
        <>
          <Code
            code={made.adminCode}
            name="admin code"
            invitation={`You are invited to be an admin of ${org.name}.`}
          />
          <Text variant="small" tone="soft" role="status">
            {`It works once, until ${fullDate(wallClockAt(new Date(made.expiresAt)).date)}, and is shown only now. Any earlier admin code has stopped working.`}
          </Text>
        </>
      )}
      <Problem text={making.error?.message} />
      <Button
        kind="quiet"
        label={made ? 'Replace this admin code' : 'Make a one-time admin code'}
        busy={making.busy}
        onPress={() => making.run()}
      />
    </Section>
  );
}
