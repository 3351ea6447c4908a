import { renderApp, screen } from '../support/renderApp';

test('the diary is unchanged after a restart', async () => {
  const { readDiary, restartApp } = await renderApp({
    scenario: 'threePeriods',
  });
  const { periods } = await readDiary();

  await restartApp();

  expect((await readDiary()).periods).toEqual(periods);
  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});
