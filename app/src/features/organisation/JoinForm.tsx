import { useState } from 'react';
import { ApiError } from '../../data/api';
import { useServerAction } from '../../data/server-action';
import { useOrgActions, type Invitation } from '../../data/team';
import { Button, Field, Note, Problem, Stack, Text, toast } from '../../ui';
import { Contribution } from './Contribution';
import { NeverSeen, Seen, YourPart } from './Disclosure';

/** A code that has been looked up and not yet used. */
export interface Offer extends Invitation {
  code: string;
}

interface CodeFormProps {
  /** For someone who is already a member, and so has no use for an invite code. */
  forAdmin?: boolean;
  onFound: (offer: Offer) => void;
}

export function CodeForm({ forAdmin, onFound }: CodeFormProps) {
  const { lookUp } = useOrgActions();
  const [code, setCode] = useState('');
  const lookup = useServerAction(async () => {
    if (!code.trim()) throw new ApiError('invalid_request', 'Enter the code that you were given.');
    const invitation = await lookUp(code);
    if (forAdmin && invitation.role !== 'admin')
      throw new ApiError('invalid_request', 'That is an invite code. An admin code is longer.');
    onFound({ ...invitation, code });
  });
  return (
    <Stack>
      <Field
        label={forAdmin ? 'Admin code' : 'Invite code'}
        hint={
          forAdmin
            ? 'A one-time code from one of your admins.'
            : 'From your employer. Nothing is shared until you confirm.'
        }
        // The row that opened the form has gone, and would take the focus with it.
        autoFocus={forAdmin}
        value={code}
        onChangeText={(typed) => {
          setCode(typed);
          if (lookup.error) lookup.reset();
        }}
        onSubmitEditing={() => lookup.run()}
        error={lookup.error?.message}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
      />
      <Button kind="main" label="Check the code" busy={lookup.busy} onPress={() => lookup.run()} />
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
  const joining = useServerAction(async () => {
    await join(offer.code);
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
        <Note text="You would see the team's dashboard and manage its codes. Your own score counts like any member's." />
      )}
      <Seen />
      <NeverSeen />
      <YourPart />
      <Contribution joining />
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
