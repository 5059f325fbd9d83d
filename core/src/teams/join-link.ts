/** The code is in the fragment, which no server or proxy is sent. */
export function joinLink(serverAddress: string, code: string, teamId: number | null = null): string {
  return `${serverAddress}/app/join#code=${code}${teamId === null ? '' : `&team=${teamId}`}`;
}

/** From a join link, a whole message that holds one, or a code as it was typed. */
export function readInvitation(text: string): { code: string; teamId: number | null } {
  const [, code = text, team] = /#code=(\w+)(?:&team=(\d+))?/.exec(text) ?? [];
  return { code, teamId: team ? Number(team) : null };
}

/** For an admin to send round. It promises no more than the join screen does. */
export function launchMessage(organisation: string, link: string, code: string): string {
  return [
    `You are invited to join ${organisation} on Burnout Score Tracker. Two twenty-second check-ins a day show you whether strain is outpacing recovery.`,
    'Taking part is your choice, and you can pause or leave at any time. Your journal is encrypted, and we cannot read it. We see figures for groups of five or more and no list of who has joined. You can see the same figures, and the app explains their limits before you join.',
    `Join at ${link}`,
    `In the phone app, open Settings, then Organisation, and enter the code ${code}`,
  ].join('\n\n');
}
