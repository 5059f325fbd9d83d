import { useAccount } from '../data/session';
import { openedJoinLink } from '../platform/join-link';
import { laterPart } from '../ui';
import { navigation } from './navigation';

const Contributor = laterPart(async () => (await import('../data/team/Contributor')).Contributor);
const Notices = laterPart(async () => (await import('../features/organisation/Notices')).Notices);

const open = () => navigation.navigate('Organisation');

export function WeeklyFigures() {
  const orgId = useAccount().data?.org?.id;
  return orgId ? <Contributor key={orgId} orgId={orgId} /> : null;
}

export function OrganisationNotices() {
  const account = useAccount().data;
  const due =
    account?.orgEnded || account?.membershipLapsed || account?.membership?.rejoinBy || openedJoinLink.read();
  return account && due ? <Notices account={account} open={open} /> : null;
}
