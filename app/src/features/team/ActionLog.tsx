import { isLocalDate, wallClockAt, withWeekday } from '@burnout/core/calendar';
import type { Action, TeamFigures } from '@burnout/core/teams';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { ApiError } from '../../data/api';
import { newId } from '../../data/journal';
import { useServerAction } from '../../data/server-action';
import { useAdminActions } from '../../data/team';
import { Button, Dialog, Field, Problem, toast } from '../../ui';
import { Actions, TeamChoice } from '../../ui/team';

const MAX_TEXT = 120;

/** The list of actions, for someone who can change it. */
export function ActionLog({ figures, teamId = null }: { figures: TeamFigures; teamId?: number | null }) {
  const [editing, setEditing] = useState<Action | null>(null);
  const blank = () => ({ id: newId(), teamId, date: wallClockAt(new Date()).date, text: '' });
  return (
    <Actions figures={figures} teamId={teamId} onEdit={setEditing}>
      <Button kind="quiet" icon={Plus} label="Record an action" onPress={() => setEditing(blank())} />
      {editing && <Form stored={editing} figures={figures} onClose={() => setEditing(null)} />}
    </Actions>
  );
}

function Form({ stored, figures, onClose }: { stored: Action; figures: TeamFigures; onClose: () => void }) {
  const { recordAction, deleteAction } = useAdminActions();
  const [action, setAction] = useState(stored);
  const date = action.date.trim();
  const saving = useServerAction(async () => {
    if (!isLocalDate(date))
      throw new ApiError('invalid_request', `Write the date like ${stored.date}.`, 'date');
    await recordAction({ ...action, date });
    toast('Action recorded');
    onClose();
  });
  const deletion = useServerAction(async () => {
    await deleteAction(stored.id);
    toast('Action deleted');
    onClose();
  });
  const edit = (fields: Partial<Action>) => {
    setAction({ ...action, ...fields });
    if (saving.error) saving.reset();
  };
  const teams = figures.teams.filter(({ id, lastWeek }) => lastWeek === null || id === stored.teamId);
  return (
    <Dialog
      title={stored.text ? 'Change this action' : 'Record an action'}
      text="Every member can read it."
      action={{ label: 'Save', busy: saving.busy, onPress: () => saving.run() }}
      onCancel={onClose}
    >
      <Field
        label="What changed"
        limit={MAX_TEXT}
        value={action.text}
        onChangeText={(text) => edit({ text })}
        onSubmitEditing={() => saving.run()}
        error={saving.errorAt('text')}
        autoComplete="off"
      />
      <Field
        label="From"
        hint={isLocalDate(date) ? withWeekday(date) : 'Year, month and day'}
        value={action.date}
        onChangeText={(typed) => edit({ date: typed })}
        onSubmitEditing={() => saving.run()}
        error={saving.errorAt('date')}
        keyboardType="numbers-and-punctuation"
        autoComplete="off"
      />
      {teams.length > 1 && (
        <TeamChoice
          label="For"
          teams={teams}
          none="Everyone"
          value={action.teamId}
          onChange={(teamId) => edit({ teamId })}
        />
      )}
      <Problem text={saving.errorAt() ?? saving.errorAt('teamId') ?? deletion.error?.message} />
      {stored.text ? (
        <Button kind="quiet" label="Delete this action" busy={deletion.busy} onPress={() => deletion.run()} />
      ) : null}
    </Dialog>
  );
}
