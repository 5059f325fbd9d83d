import { employerActions, type TeamWeek } from '@burnout/core/teams';
import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import Users from 'lucide-react-native/icons/users';
import { useAccount } from '../../data/session';
import { useOrg, useTeamFigures } from '../../data/team';
import { Button, Columns, Empty, Row, Screen, Section, toast } from '../../ui';
import { Awaited, BandShares, Freshness, ThisWeek, Thresholds, WeeklyMedians } from '../../ui/team';
import { Admins } from './Admins';
import { InviteCode } from './InviteCode';

export function Team() {
  const { navigate } = useNavigation();
  const { data: account, error, isFetching, refetch } = useAccount();
  if (account?.role === 'admin' && account.org) return <Dashboard name={account.org.name} />;
  return (
    <Screen title="Team">
      {!account ? (
        <Awaited name="your organisation" problem={error?.message} fetching={isFetching} retry={refetch} />
      ) : (
        <Empty
          icon={Users}
          title="The dashboard is for admins"
          text="Members can see the same figures, and anyone can create an organisation."
        >
          <Button label="Go to Organisation" onPress={() => navigate('Organisation')} />
        </Empty>
      )}
    </Screen>
  );
}

async function download(name: string, weeks: TeamWeek[]) {
  try {
    const [{ teamWeeksCsv }, { files }] = await Promise.all([
      import('@burnout/core/transfer'),
      import('../../platform/files'),
    ]);
    const latest = weeks[weeks.length - 1]?.weekStart;
    await files.saveCsv({ name: `team-weeks-${latest}.csv`, text: teamWeeksCsv(name, weeks) });
  } catch {
    toast("The file couldn't be saved. Try again.");
  }
}

function Dashboard({ name }: { name: string }) {
  const { navigate } = useNavigation();
  const org = useOrg().data;
  const query = useTeamFigures();
  const { figures } = query;
  const hasTrend = figures?.weeks.some((week) => week.medianScore !== null);

  return (
    <Screen
      full
      title="Team"
      subtitle={name}
      actions={
        figures &&
        hasTrend && (
          <Button
            icon={Download}
            label="CSV"
            spoken="Download CSV"
            onPress={() => download(name, figures.weeks)}
          />
        )
      }
    >
      <Freshness {...query} />
      {figures && (
        <>
          <ThisWeek figures={figures} />
          <WeeklyMedians weeks={figures.weeks} />
          <Columns
            left={
              <>
                {hasTrend && <BandShares weeks={figures.weeks} />}
                {org && <InviteCode org={org} first={!hasTrend} />}
                {org && <Admins org={org} />}
              </>
            }
            right={
              <>
                {hasTrend && <Actions weeks={figures.weeks} />}
                <Thresholds />
                <Section title="For members" rows>
                  <Row
                    icon={Eye}
                    title="What my employer sees"
                    detail="Every member can open these same figures"
                    onPress={() => navigate('EmployerView')}
                  />
                </Section>
              </>
            }
          />
        </>
      )}
    </Screen>
  );
}

function Actions({ weeks }: { weeks: TeamWeek[] }) {
  return (
    <Section title="What an employer can do" rows>
      {employerActions(weeks).map(({ title, how }) => (
        <Row key={title} title={title} detail={how} />
      ))}
    </Section>
  );
}
