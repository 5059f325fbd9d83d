import { joinLink, launchMessage } from '@burnout/core/teams';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { useAuth, useServerConfig } from '../../data/session';
import type { Org } from '../../data/team';
import { Button, Columns, Note, Section, Text } from '../../ui';
import { TeamChoice } from '../../ui/team';
import { copy } from './Code';
import { OrgScreen } from './ForAdmins';

const QR_SIZE = 240;

export function Invite() {
  return <OrgScreen title="Invite people">{(org) => <Ways org={org} code={org.inviteCode!} />}</OrgScreen>;
}

/** Black on white in both themes, and with the standard's margin, so that every camera reads it. */
function QrCode({ link }: { link: string }) {
  const { size, data } = useMemo(() => encode(link, { ecc: 'M', border: 4 }), [link]);
  const squares = data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')));
  return (
    <View accessible role="img" aria-label="QR code of the join link" style={{ alignSelf: 'flex-start' }}>
      <Svg width={QR_SIZE} height={QR_SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill="#fff" />
        <Path d={squares.join('')} fill="#000" />
      </Svg>
    </View>
  );
}

function Ways({ org, code }: { org: Org; code: string }) {
  const [teamId, setTeamId] = useState<number | null>(null);
  const link = joinLink(useAuth().serverAddress, code, teamId);
  const message = launchMessage(org.name, link, code);
  const needsAccountLink = useServerConfig().data?.invitationNeeded;
  return (
    <>
      {needsAccountLink && (
        <Note text="This server sends no mail, so people without an account also need its sign-up link. Ask whoever runs it." />
      )}
      {org.teams.length > 1 && (
        <TeamChoice
          label="Invitation for"
          teams={org.teams}
          none="Everyone"
          value={teamId}
          onChange={setTeamId}
        />
      )}
      <Columns
        left={
          <Section title="Launch message">
            <Text selectable>{message}</Text>
            <Button
              kind="main"
              icon={Copy}
              label="Copy the message"
              onPress={() => copy(message, 'Message copied')}
            />
          </Section>
        }
        right={
          <Section title="Link and QR code">
            <QrCode link={link} />
            <Text variant="small" tone="soft">
              {`People sign in or make an account, and are asked before they join.${teamId === null ? '' : ' The team is chosen for them, and they can change it.'}`}
            </Text>
            <Button icon={Link} label="Copy the link" onPress={() => copy(link, 'Link copied')} />
          </Section>
        }
      />
    </>
  );
}
