import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useAccount } from '../../data/session';
import { useOrg, type Org } from '../../data/team';
import { Button, Empty, Screen } from '../../ui';
import { Awaited } from '../../ui/team';

interface Props {
  title: string;
  /** The screen. `org` is undefined until it has been fetched. */
  children: (name: string, org: Org | undefined) => ReactNode;
}

export function ForAdmins({ title, children }: Props) {
  const { navigate } = useNavigation();
  const { data: account, error, isFetching, refetch } = useAccount();
  const org = useOrg().data;
  if (account?.role === 'admin' && account.org) return children(account.org.name, org);
  return (
    <Screen title={title}>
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

/** An admin's screen that shows nothing without the organisation's details. */
export function OrgScreen({ title, children }: { title: string; children: (org: Org) => ReactNode }) {
  const { error, isFetching, refetch } = useOrg();
  return (
    <ForAdmins title={title}>
      {(name, org) => (
        <Screen full title={title} subtitle={name}>
          {org?.inviteCode ? (
            children(org)
          ) : (
            <Awaited
              name="your organisation"
              problem={error?.message}
              fetching={isFetching}
              retry={refetch}
            />
          )}
        </Screen>
      )}
    </ForAdmins>
  );
}
