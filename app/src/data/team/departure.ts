import { useState } from 'react';
import { hasCode } from '../api';
import { useAccount } from '../session';
import { useWeekSecrets, type Departure } from './member-actions';
import { useOrg } from './queries';

/** For leaving, and for deleting the account. The server ends an organisation only if the warning was on show. */
export function useDeparture() {
  const name = useAccount().data?.org?.name ?? 'your organisation';
  const secrets = useWeekSecrets();
  const [refused, setRefused] = useState(false);
  const last = useOrg().data?.lastAdmin === true || refused;
  return {
    warning: last
      ? {
          title: `You are the last admin of ${name}`,
          text: 'If you go, the organisation ends: its code stops working and its weekly figures are erased. Members keep all their own data. To keep it going, add another admin first.',
        }
      : null,

    async depart(send: (departure: Departure) => Promise<unknown>) {
      try {
        await send({ secrets: secrets(), endOrganisation: last });
      } catch (error) {
        if (hasCode(error, 'last_admin')) setRefused(true);
        throw error;
      }
    },
  };
}
