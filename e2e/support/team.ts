import { bandOf } from '@burnout/core/scoring';
import type { Page } from '@playwright/test';
import type { Account } from './api';
import { test as base } from './fixtures';
import type { Stack } from './stack';

/** A Wednesday evening, in the week of 2 March. */
export const NOW = '2026-03-04T20:00:00Z';

export const scoreRow = (localDate: string, value: number) => ({
  localDate,
  value,
  band: bandOf(value),
  trend: 'unknown',
  factors: [],
});

/** One of the three figures at the top of the dashboard. */
export const figure = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

/** A server of its own, whose team clock stands still, so that no test depends on the real weekday. */
export class TeamServer {
  constructor(readonly stack: Stack) {}

  async setClock(instant: string) {
    await this.stack.sql(`CREATE OR REPLACE FUNCTION team_clock() RETURNS timestamptz LANGUAGE sql STABLE
      AS $$ SELECT timestamptz '${instant}' $$`);
  }

  async found(name = 'Ward 7'): Promise<{ admin: Account; inviteCode: string }> {
    const admin = await this.stack.api.register();
    return { admin, inviteCode: (await admin.api.post('/org', { name })).inviteCode };
  }

  async member(inviteCode: string, scores: object[] = []): Promise<Account> {
    const member = await this.stack.api.register();
    await member.api.post('/org/join', { inviteCode });
    await member.api.push({ scores });
    return member;
  }

  async contributors(inviteCode: string, values: number[]) {
    for (const value of values) await this.member(inviteCode, [scoreRow(NOW.slice(0, 10), value)]);
  }
}

export const test = base.extend<{ teams: TeamServer }>({
  teams: async ({ startStack }, use) => {
    const teams = new TeamServer(await startStack());
    await teams.setClock(NOW);
    await use(teams);
  },
});
