import { Platform } from 'react-native';
import {
  eventually,
  phoneFiles,
  press,
  pressAndroidBack,
  renderApp,
  seeHeading,
  seeText,
} from '../../testing';

const DIARY = `full_date,date,weekday,time,mood,activities,note_title,note
2026-03-03,3 marca,wtorek,21:10,źle,spacer,,Długi dzień
2026-03-02,2 marca,poniedziałek,21:10,dobrze,,,
2026-03-01,1 marca,niedziela,9:05 am,dobrze,spacer,,`;

test('a picked diary is imported and scored, and no copy of it stays on the phone', async () => {
  const account = await renderApp();
  await press(/Import your history/);
  await press('Choose a file');
  phoneFiles.toPick = { name: 'huge.csv', content: DIARY, size: 251 * 1024 * 1024 };
  await press('Choose a file');
  await seeText(/over the limit of 250 MB/);

  phoneFiles.toPick = { name: 'mój dziennik 100%.csv', content: DIARY };
  await press('Choose a file');
  await seeText('A Daylio diary: mój dziennik 100%.csv');
  expect(phoneFiles.left()).toEqual([]);
  if (Platform.OS === 'android') {
    // Its Back button leaves the preview as the arrow does, and not the whole screen.
    await pressAndroidBack();
    await press('Choose a file');
  }
  await press('Import 7 entries');
  await press('See your score');
  await seeHeading('Today');
  await eventually(async () => expect(await account.api.rows('scores')).toMatchObject([{ value: 40 }]));
  expect(await account.api.rows('reflections')).toMatchObject([{ text: 'Długi dzień' }]);
});
