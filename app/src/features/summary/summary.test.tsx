import { all, entriesFrom, eventually, openScreen, phoneFiles, press, renderApp, run } from '../../testing';

test('the summary is shared as a PDF with only the ticked reflection, and leaves no copy', async () => {
  await renderApp({
    rows: {
      ...entriesFrom(run('2026-03-02', [all(4), all(2)])),
      reflections: [
        { localDate: '2026-03-02', text: 'For my eyes only' },
        { localDate: '2026-03-03', text: 'Headaches again' },
      ],
    },
  });
  await openScreen('Summary');
  await press(/Headaches again/, 'checkbox');
  phoneFiles.sharing = 'dismiss';
  await press('Share as PDF');
  await eventually(() => expect(phoneFiles.shared).toHaveLength(1));

  expect(phoneFiles.shared).toMatchObject([
    { name: 'wellbeing-summary-2026-03-04.pdf', type: 'application/pdf' },
  ]);
  const page = phoneFiles.shared[0].content.toString();
  expect(page).toMatch(/40 of 100 on 3 March[^]*Headaches again/);
  expect(page).not.toContain('eyes only');
  await eventually(() => expect(phoneFiles.left()).toEqual([]));
});
