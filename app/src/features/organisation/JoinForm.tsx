import { readInvitation } from '@burnout/core/teams';
import { useEffect, useEffectEvent, useState } from 'react';
import { ApiError, hasCode } from '../../data/api';
import { useServerAction } from '../../data/server-action';
import { useAccount } from '../../data/session';
import { useOrgActions, type Invitation } from '../../data/team';
import { openedJoinLink } from '../../platform/join-link';
import { Button, Field, Note, Problem, Stack, Text, toast } from '../../ui';
import { TeamChoice } from '../../ui/team';
import { Contribution } from './Contribution';
import { Limits, NeverSeen, Seen, YourPart } from './Disclosure';

/** A code that has been looked up and not yet used. */
export interface Offer extends Invitation {
  code: string;
  /** The team of the link that it came in. */
  teamId: number | null;
}

interface CodeFormProps {
  /** For someone who is already a member, and so has no use for an invite code. */
  forAdmin?: boolean;
  /** Its screen already says what joining means. */
  brief?: boolean;
  onFound: (offer: Offer) => void;
}

export function CodeForm({ forAdmin, brief, onFound }: CodeFormProps) {
  const { lookUp } = useOrgActions();
  const [link] = useState(openedJoinLink.read);
  const [typed, setTyped] = useState(link ? readInvitation(link).code : '');
  const lookup = useServerAction(async (text: string) => {
    const { code, teamId } = readInvitation(text);
    if (!code.trim()) throw new ApiError('invalid_request', 'Enter the code that you were given.');
    const found = await lookUp(code).catch((error: unknown) => {
      if (hasCode(error, 'not_found')) openedJoinLink.forget();
      throw error;
    });
    openedJoinLink.forget();
    if (forAdmin && found.role !== 'admin')
      throw new ApiError('invalid_request', 'That is an invite code. An admin code is longer.');
    onFound({ ...found, code, teamId });
  });
  const followLink = useEffectEvent(() => link && lookup.run(link));
  useEffect(() => void followLink(), []);
  const hint = forAdmin
    ? 'A one-time code from one of your admins.'
    : 'A code or link from your employer. Nothing is shared until you confirm.';
  return (
    <Stack>
      <Field
        label={forAdmin ? 'Admin code' : 'Invite code'}
        hint={brief ? undefined : hint}
        // The row that opened the form has gone, and would take the focus with it.
        autoFocus={forAdmin}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          if (lookup.error) lookup.reset();
        }}
        onSubmitEditing={() => lookup.run(typed)}
        error={lookup.error?.message}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
      />
      <Button kind="main" label="Check the code" busy={lookup.busy} onPress={() => lookup.run(typed)} />
    </Stack>
  );
}

interface ConsentProps {
  offer: Offer;
  onJoined: () => void;
  onCancel: () => void;
}

/** Who is asking and what they would see, before anything is shared. */
export function Consent({ offer, onJoined, onCancel }: ConsentProps) {
  const { join } = useOrgActions();
  const admin = offer.role === 'admin';
  // Someone who is a member already keeps their team.
  const teams = useAccount().data?.org?.id === offer.id ? [] : offer.teams;
  const [teamId, setTeamId] = useState<number | null | undefined>(
    teams.length > 1 ? teams.find(({ id }) => id === offer.teamId)?.id : (teams[0]?.id ?? null),
  );
  const joining = useServerAction(async () => {
    if (teamId === undefined) throw new ApiError('invalid_request', 'Pick your team, or "No team".');
    await join(offer, offer.code, teamId);
    toast(admin ? `You are now an admin of ${offer.name}` : `You have joined ${offer.name}`);
    onJoined();
  });
  return (
    <Stack gap="xl">
      <Text
        variant="heading"
        level={2}
        aria-live="polite"
      >{`Join ${offer.name}${admin ? ' as an admin' : ''}?`}</Text>
      {admin && (
        <Note text="You would manage the organisation, and its other admins would see your email address. Your own score counts like any member's." />
      )}
      <Seen />
      <NeverSeen />
      <YourPart />
      <Limits />
      <Contribution joining />
      {teams.length > 1 && (
        <TeamChoice
          label="Your team"
          teams={teams}
          none="No team"
          value={teamId}
          onChange={(id) => {
            setTeamId(id);
            joining.reset();
          }}
        />
      )}
      <Stack gap="s">
        <Problem text={joining.error?.message} />
        <Button
          kind="main"
          label={admin ? 'Join as an admin' : 'Join'}
          busy={joining.busy}
          onPress={() => joining.run()}
        />
        <Button label="Not now" onPress={onCancel} />
      </Stack>
    </Stack>
  );
}
