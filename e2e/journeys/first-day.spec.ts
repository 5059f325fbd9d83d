import { button, expect, heading, press, setClock, test } from '../support';

test.use({ withPassword: true });

test.use({ onboarded: false });

test('a new account is set up, closes its first day and changes its settings by keyboard', async ({
  page,
  account,
}) => {
  const activate = (name: string | RegExp) => press(page, button(page, name), 'Enter');
  const write = async (label: string, text: string) => {
    await press(page, page.getByRole('textbox', { name: label, exact: true }));
    await page.keyboard.insertText(text);
  };
  await setClock(page, '2026-03-04T21:00:00Z');
  await page.goto('/');
  await write('Email', account.email);
  await write('Password', account.password);
  await page.keyboard.press('Enter');
  await press(page, page.getByRole('switch', { name: /^Morning reminder/ }), 'Space');
  await write('Evening time', '10 pm');
  await activate('Add to my calendar');
  await expect(heading(page, 'Join your organisation')).toBeFocused();
  await activate('Skip');

  await activate(/^Evening check-in Due now/);
  await press(page, page.getByRole('slider', { name: 'Recovery' }), '3');
  const walk = page.getByRole('checkbox', { name: 'Walk' });
  await press(page, walk, 'Space');
  await expect(walk).toBeChecked();
  await write('Reflection', 'A long day');
  await activate('Save');
  await expect(page.getByText('Checked in. Next: morning, from 04:00.')).toBeVisible();
  await activate('Set a goal for today');
  await write('Goal', 'Bed by eleven');
  await page.keyboard.press('Enter');
  await press(page, page.getByRole('checkbox', { name: 'Bed by eleven' }), 'Space');

  await activate('Settings');
  await activate(/^Day start/);
  await press(page, page.getByRole('checkbox', { name: /^Early shifts/ }), 'Space');
  await activate('Back');
  await activate(/^Support/);
  await activate('Change country');
  await press(page, page.getByRole('radio', { name: 'Spain' }), 'Space');

  const saved = (table) => expect.poll(() => account.api.rows(table));
  await saved('settings').toMatchObject([
    { morningReminder: null, eveningReminder: '22:00', dayStart: '02:00', country: 'ES' },
  ]);
  await saved('checkins').toMatchObject([{ recovery: 3 }]);
  await saved('reflections').toMatchObject([{ text: 'A long day' }]);
  await saved('taglogs').toHaveLength(1);
  await saved('goals').toMatchObject([{ text: 'Bed by eleven', done: true }]);
});
