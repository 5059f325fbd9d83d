import type { Page } from '@playwright/test';
import { weekSecret } from '@burnout/core/teams';
import type { Account } from './api';
import { test as base } from './fixtures';
import type { Stack } from './stack';

/** A Wednesday evening, and the Monday of its week. */
export const NOW = '2026-03-04T20:00:00Z';
const WEEK = '2026-03-02';

/** One of the three figures at the top of the dashboard. */
export const figure = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

/** Sends a week's figure under the secret that the member's devices use. */
export async function contribute({ api }: Account, value: number | null, weekStart = WEEK) {
  const { org } = await api.get('/account');
  const body = { ...weekSecret(api.newDevice().cipher, org.id, weekStart), value };
  const answer = await api.request('PUT', '/org/contribution', body);
  if (answer.status !== 204) throw new Error(`The figure was refused: ${JSON.stringify(answer.body)}`);
}

/** A server of its own, whose team clock stands still, so that no test depends on the real weekday. */
export class TeamServer {
  constructor(readonly stack: Stack) {}

  async setClock(instant: string) {
    await this.stack.sql(`CREATE OR REPLACE FUNCTION team_clock() RETURNS timestamptz LANGUAGE sql STABLE
      AS $$ SELECT timestamptz '${instant}' $$`);
  }

  async closeWeeksAt(instant: string) {
    await this.setClock(instant);
    await this.stack.server.command('close-weeks');
  }

  async found(name = 'Ward 7'): Promise<{ admin: Account; inviteCode: string }> {
    const admin = await this.stack.api.registerWithoutPassword({ onboarded: true });
    return { admin, inviteCode: (await admin.api.post('/org', { name })).inviteCode };
  }

  /** A member who cannot sign in through the form. */
  async colleague(inviteCode: string, teamId?: number): Promise<Account> {
    const member = await this.stack.api.registerWithoutPassword();
    await member.api.post('/org/join', { inviteCode, teamId });
    return member;
  }

  async contributors(inviteCode: string, values: number[]) {
    for (const value of values) await contribute(await this.colleague(inviteCode), value);
  }

  /** Every figure that the server holds for a week in progress, lowest first. */
  async storedFigures(): Promise<number[]> {
    const rows = await this.stack.sql('SELECT unnest(figures) AS figure FROM figure_lists ORDER BY 1');
    return rows.map((row) => row.figure);
  }
}

export const test = base.extend<{ teams: TeamServer }>({
  teams: async ({ startStack }, use) => {
    const teams = new TeamServer(await startStack());
    await teams.setClock(NOW);
    await use(teams);
  },
});
