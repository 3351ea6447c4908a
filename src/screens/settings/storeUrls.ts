import type { Links } from '../../platform/links';
import type { SiblingApp } from '../../platform/siblingApps';

type AppStoreName = Links['appStore'];

export function getStoreSearchUrl(
  appStore: AppStoreName,
  query: string,
): string {
  const encodedQuery = encodeURIComponent(query);
  return appStore === 'apple'
    ? `itms-apps://search.itunes.apple.com/WebObjects/MZSearch.woa/wa/search?media=software&term=${encodedQuery}`
    : `https://play.google.com/store/search?q=${encodedQuery}&c=apps`;
}

export function getStorePageUrl(
  appStore: AppStoreName,
  { appStoreId, playPackage }: SiblingApp,
): string {
  return appStore === 'apple'
    ? `https://apps.apple.com/app/id${appStoreId}`
    : `https://play.google.com/store/apps/details?id=${playPackage}`;
}
