import { useAccount } from '../../data/session';
import { useTeamFigures } from '../../data/team';
import { Columns, Screen, Stack, Text } from '../../ui';
import { BandShares, Freshness, ThisWeek, Thresholds, WeeklyMedians } from '../../ui/team';
import { Contribution } from './Contribution';
import { NeverSeen, Seen, YourPart } from './Disclosure';

export function EmployerView() {
  const account = useAccount().data;
  const outside = 'Nothing, as you are not in an organisation. This is what would change if you joined one.';
  return (
    <Screen full title="What my employer sees" subtitle={account && (account.org?.name ?? outside)}>
      <Columns left={<Seen />} right={<NeverSeen />} />
      <YourPart />
      {account?.org && <Published />}
    </Screen>
  );
}

function Published() {
  const query = useTeamFigures();
  const { figures } = query;
  return (
    <>
      <Stack gap="s">
        <Text variant="heading" level={2}>
          The figures on their dashboard
        </Text>
        <Contribution />
      </Stack>
      <Freshness {...query} />
      {figures && (
        <>
          <ThisWeek figures={figures} />
          <WeeklyMedians weeks={figures.weeks} />
          <Columns left={<BandShares weeks={figures.weeks} />} right={<Thresholds />} />
        </>
      )}
    </>
  );
}
