import { useState } from 'react';
import { useServerAction } from '../../data/server-action';
import { useOrgActions } from '../../data/team';
import { Button, Field, Section, Text } from '../../ui';

export function CreateForm({ onCreated }: { onCreated: () => void }) {
  const { create } = useOrgActions();
  const [name, setName] = useState('');
  const creation = useServerAction(async () => {
    await create(name);
    onCreated();
  });
  return (
    <Section title="For employers">
      <Text tone="soft">
        Create an organisation to get an invite code and a dashboard of the team's trend. You become its
        admin, and your own score counts like any member's.
      </Text>
      <Field
        label="Organisation name"
        hint="People see it before they join."
        value={name}
        onChangeText={(typed) => {
          setName(typed);
          if (creation.error) creation.reset();
        }}
        onSubmitEditing={() => creation.run()}
        error={creation.error?.message}
        autoComplete="off"
        returnKeyType="done"
      />
      <Button label="Create organisation" busy={creation.busy} onPress={() => creation.run()} />
    </Section>
  );
}
