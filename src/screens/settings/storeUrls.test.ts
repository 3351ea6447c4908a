import { getStorePageUrl, getStoreSearchUrl } from './storeUrls';

const app = { name: 'Sample', appStoreId: '123', playPackage: 'app.sample' };

test.each([
  ['apple', 'https://apps.apple.com/app/id123'],
  ['google', 'https://play.google.com/store/apps/details?id=app.sample'],
])('links to the app’s page in the %s store', (appStore, expectedUrl) => {
  expect(getStorePageUrl(appStore, app)).toBe(expectedUrl);
});

test.each([
  ['apple', 'term'],
  ['google', 'q'],
])('encodes the query of a search in the %s store', (appStore, parameter) => {
  const url = new URL(getStoreSearchUrl(appStore, 'Ebb & note'));
  expect(url.searchParams.get(parameter)).toBe('Ebb & note');
});
