import { lazy, Suspense, type ComponentType } from 'react';
import { useAccount } from '../data/session';
import { invitation } from '../platform/invitation';
import { navigation } from './navigation';

/** Fetched only by those who need it. If that fails, it waits for the next start and the app carries on. */
function later<Props extends object>(load: () => Promise<ComponentType<Props>>) {
  return lazy(async () => ({ default: await load().catch((): ComponentType<Props> => () => null) }));
}

const Contributor = later(async () => (await import('../data/team/Contributor')).Contributor);
const Notices = later(async () => (await import('../features/organisation/Notices')).Notices);

const open = () => navigation.navigate('Organisation');

export function WeeklyFigures() {
  const orgId = useAccount().data?.org?.id;
  return <Suspense>{orgId ? <Contributor key={orgId} orgId={orgId} /> : null}</Suspense>;
}

export function OrganisationNotices() {
  const account = useAccount().data;
  const due =
    account?.orgEnded || account?.membershipLapsed || account?.membership?.rejoinBy || invitation.link();
  return <Suspense>{account && due ? <Notices account={account} open={open} /> : null}</Suspense>;
}
