import { act } from '@testing-library/react-native';
import {
  eventually,
  network,
  phoneFiles,
  press,
  relaunch,
  renderApp,
  seeText,
  serverApi,
  system,
} from '../../testing';

test('an admin copies and shares the code, shares the CSV, and keeps the dashboard offline', async () => {
  const admin = await renderApp();
  const { inviteCode } = await admin.api.post('/org', { name: 'Ward 7' });
  const [{ weekStart }] = (await admin.api.get('/org/team-weeks')).weeks;
  for (const value of [10, 20, 30, 40, 50]) {
    const { api } = await serverApi().registerWithoutPassword();
    await api.post('/org/join', { inviteCode });
    await api.request('PUT', '/org/contribution', { weekStart, secret: 'x'.repeat(32), value });
  }
  await relaunch();
  await press('Team');

  await press('Copy the invite code');
  expect(system.clipboard).toBe(inviteCode);
  await press('Share the invite code');
  expect(system.sharedTexts).toEqual([expect.stringMatching(`join Ward 7[^]*${inviteCode}$`)]);
  system.shareSheetFails = true;
  await press('Share the invite code');
  await eventually(() => expect(system.clipboard).toBe(system.sharedTexts[0]));

  await press('Download CSV');
  await eventually(() => expect(phoneFiles.shared).toMatchObject([{ type: 'text/csv' }]));
  expect(phoneFiles.shared[0].content.toString()).toMatch(new RegExp(`Ward 7,${weekStart},[a-z ]+,5,30,`));

  await act(async () => network.setOnline(false));
  await seeText('Offline');
  await seeText(inviteCode);
});
