import { withWeekday } from '@burnout/core/calendar';
import { useState } from 'react';
import { useServerAction } from '../../data/server-action';
import { useAccount } from '../../data/session';
import { useOrg, useOrgActions, type Org } from '../../data/team';
import { Dialog, Problem, Row, Section, SwitchRow } from '../../ui';
import { TeamChoice } from '../../ui/team';

/** A member's team, and whether they contribute. */
export function OwnPart() {
  const { setPaused } = useOrgActions();
  const paused = useAccount().data?.membership?.paused ?? false;
  const org = useOrg().data;
  const [moving, setMoving] = useState(false);
  const pausing = useServerAction(setPaused);
  return (
    <Section title="Your part" rows>
      {org && (org.teams.length > 1 || (org.teams.length === 1 && org.teamId === null)) && (
        <Row
          title="Your team"
          detail={org.movesOn ? `From ${withWeekday(org.movesOn)}` : undefined}
          value={org.teams.find(({ id }) => id === org.teamId)?.name ?? 'None'}
          onPress={() => setMoving(true)}
        />
      )}
      <SwitchRow
        title="Pause contributing"
        detail="Takes you out of the weeks in progress. You stay a member, and admins see only one contributor fewer."
        checked={paused}
        onChange={pausing.run}
      />
      <Problem text={pausing.error?.message} />
      {moving && org && <Move org={org} onClose={() => setMoving(false)} />}
    </Section>
  );
}

function Move({ org, onClose }: { org: Org; onClose: () => void }) {
  const { moveTo } = useOrgActions();
  const [teamId, setTeamId] = useState(org.teamId);
  const move = useServerAction(() => moveTo(teamId).then(onClose));
  return (
    <Dialog
      title="Change your team"
      text="A move takes effect next Monday. Admins are not told of it."
      action={{ label: 'Save', busy: move.busy, onPress: () => move.run() }}
      onCancel={onClose}
    >
      <TeamChoice label="Your team" teams={org.teams} none="No team" value={teamId} onChange={setTeamId} />
      <Problem text={move.error?.message} />
    </Dialog>
  );
}
