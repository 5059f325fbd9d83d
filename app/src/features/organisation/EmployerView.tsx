import { useNavigation } from '@react-navigation/native';
import { useAccount } from '../../data/session';
import { useFiguresByPeriod } from '../../data/team';
import { Columns, Screen, Stack, Text } from '../../ui';
import { Actions, Figures, Freshness, Thresholds } from '../../ui/team';
import { Contribution } from './Contribution';
import { Limits, NeverSeen, Seen, YourPart } from './Disclosure';

export function EmployerView() {
  const account = useAccount().data;
  const outside = 'Nothing, as you are not in an organisation. This is what would change if you joined one.';
  return (
    <Screen full title="What my employer sees" subtitle={account && (account.org?.name ?? outside)}>
      <Columns left={<Seen />} right={<NeverSeen />} />
      <Columns left={<YourPart />} right={<Limits />} />
      {account?.org && <Published />}
    </Screen>
  );
}

function Published() {
  const query = useFiguresByPeriod();
  const { navigate } = useNavigation();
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
          <Figures
            figures={figures}
            period={query.period}
            onOpenTeam={(id) => navigate('TeamTrend', { id: String(id) })}
          />
          <Actions figures={figures} />
          <Thresholds />
        </>
      )}
    </>
  );
}
