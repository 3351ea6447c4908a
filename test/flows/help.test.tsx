import {
  advanceTimers,
  enterText,
  getButton,
  pressControl,
  renderApp,
  screen,
} from '../support/renderApp';

async function openHelp(locale = 'en-GB') {
  const app = await renderApp({ locale });
  await pressControl('Get help');
  return app;
}

test('a crisis line is dialed only on a tap', async () => {
  const { adapters } = await openHelp();
  expect(adapters.links.openedUrls).toEqual([]);
  await pressControl(/^Call Samaritans/);
  expect(adapters.links.openedUrls).toEqual(['tel:116123']);
});

test('the user can choose another region', async () => {
  await openHelp();
  await pressControl(/Region/);
  await pressControl('United States', 'radio');
  await advanceTimers(1000);
  expect(getButton(/^Call 988/)).toBeOnTheScreen();
});

test('a region with no confirmed line says so', async () => {
  await openHelp('en-AQ');
  expect(screen.getByText(/no confirmed crisis line/)).toBeOnTheScreen();
});

test('the saved contact can be called', async () => {
  const { adapters } = await openHelp();
  await pressControl('Write your plan');
  await enterText('Someone you trust', 'Sam');
  await enterText('Their phone number', '+44 7700 900123');
  await pressControl('Save');
  await pressControl(/^Call Sam,/);
  expect(adapters.links.openedUrls).toEqual(['tel:+447700900123']);
});
