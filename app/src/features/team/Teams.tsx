import { CONTRIBUTORS_FOR_A_MEDIAN } from '@burnout/core/teams';
import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { View } from 'react-native';
import { useServerAction } from '../../data/server-action';
import { useAdminActions, type Org } from '../../data/team';
import { Button, Field, IconButton, Row, Section, toast } from '../../ui';
import { Confirm } from './Confirm';
import { TextDialog } from './TextDialog';

export const MAX_NAME = 80;

export function Teams({ org }: { org: Org }) {
  const { addTeam, renameTeam, retireTeam } = useAdminActions();
  const [name, setName] = useState('');
  const [renaming, setRenaming] = useState<Org['teams'][number] | null>(null);
  const adding = useServerAction(async (added: string) => {
    await addTeam(added);
    // The next name may be on its way in already.
    setName((typed) => (typed.startsWith(added) ? typed.slice(added.length) : typed));
    toast(`${added.trim()} added`);
  });
  return (
    <Section title="Teams">
      <Field
        label="New team"
        hint={`Members pick their own. A team needs ${CONTRIBUTORS_FOR_A_MEDIAN} contributors to have figures of its own.`}
        limit={MAX_NAME}
        value={name}
        onChangeText={(typed) => {
          setName(typed);
          if (adding.error) adding.reset();
        }}
        onSubmitEditing={() => adding.run(name)}
        // The focus stays for the next name. Phones and browsers call that by different names.
        submitBehavior="submit"
        {...{ blurOnSubmit: false }}
        error={adding.error?.message}
        autoComplete="off"
        control={
          <Button label="Add" spoken="Add the team" busy={adding.busy} onPress={() => adding.run(name)} />
        }
      />
      <View>
        {org.teams.map((team) => (
          <Row
            key={team.id}
            title={team.name}
            control={
              <>
                <IconButton icon={Pencil} label={`Rename ${team.name}`} onPress={() => setRenaming(team)} />
                <Confirm
                  button={{ label: `Retire ${team.name}` }}
                  icon={Archive}
                  question={`Retire ${team.name}?`}
                  consequence="This week is its last, and its past figures stay. Its members remain in the organisation, with no team until they pick another."
                  verb="Retire"
                  action={() => retireTeam(team.id)}
                  done={`${team.name} retired`}
                />
              </>
            }
          />
        ))}
      </View>
      {renaming && (
        <TextDialog
          title={`Rename ${renaming.name}`}
          label="Team name"
          limit={MAX_NAME}
          stored={renaming.name}
          save={(typed) => renameTeam(renaming.id, typed)}
          onClose={() => setRenaming(null)}
        />
      )}
    </Section>
  );
}
