import {
  actionsFor,
  adviceFor,
  CONTRIBUTORS_FOR_A_MEDIAN,
  departmentsOf,
  mediansOf,
  POOL,
} from '@burnout/core/teams';
import type { StaticScreenProps } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Users from 'lucide-react-native/icons/users';
import { useMemo } from 'react';
import { useAccount } from '../../data/session';
import { useFiguresByPeriod } from '../../data/team';
import { Columns, Empty, Note, Screen, Section } from '../../ui';
import { Actions, BandShares, Explanation, Freshness, Thresholds, WeeklyMedians } from '../../ui/team';
import { ActionLog } from './ActionLog';

const POOLED = `Teams with fewer than ${CONTRIBUTORS_FOR_A_MEDIAN} contributors are counted together with members of no team, and with the smallest other team if they are still too few.`;

/** One team's weeks, for admins and members alike. */
export function TeamTrend({ route }: StaticScreenProps<{ id: string }>) {
  const id = Number(route.params.id);
  const account = useAccount().data;
  const admin = account?.role === 'admin';
  const query = useFiguresByPeriod();
  const { figures, period } = query;
  const team = useMemo(() => figures && departmentsOf(figures).find((each) => each.id === id), [figures, id]);
  const actions = useMemo(() => actionsFor(figures?.actions ?? [], id), [figures, id]);

  if (account?.org === null || (figures && !team)) {
    return (
      <Screen title="Team">
        <Empty
          icon={Users}
          title="There is no such team"
          text="It may have been retired, or belong to another organisation."
        />
      </Screen>
    );
  }
  const hasTrend = mediansOf(team?.weeks ?? []).length > 0;
  return (
    <Screen full title={team?.name ?? 'Team'} subtitle={account?.org?.name}>
      <Freshness {...query} />
      {figures && team && (
        <>
          {id === POOL && <Note text={`${POOLED} So who is in the pool can change from week to week.`} />}
          {id !== POOL && !hasTrend && (
            <Note
              icon={EyeOff}
              title="No figures of its own yet"
              text={`Teams have figures for closed weeks only. ${POOLED}`}
            />
          )}
          {(hasTrend || period.all) && <WeeklyMedians weeks={team.weeks} actions={actions} period={period} />}
          <BandShares weeks={team.weeks} />
          <Columns
            left={
              id !== POOL &&
              (admin ? (
                <ActionLog figures={figures} teamId={id} />
              ) : (
                <Actions figures={figures} teamId={id} />
              ))
            }
            right={
              <Section title="About the figures" rows>
                {admin && hasTrend && (
                  <Explanation title="What an employer can do" points={adviceFor(team.weeks)} />
                )}
                <Thresholds />
              </Section>
            }
          />
        </>
      )}
    </Screen>
  );
}
