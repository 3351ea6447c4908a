import { useNavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAdapters } from '../hooks/useAdapters';
import { TODAY_URL } from '../platform/links';
import type { StackRoutes } from './routes';

/** Returns the navigation container's ref, and opens Today when a widget or a notification is tapped. */
export function useTodayLink() {
  const { links, notifier } = useAdapters();
  const navigationRef = useNavigationContainerRef<StackRoutes>();

  useEffect(() => {
    function openToday(): void {
      // Before the privacy note is dismissed there are no tabs to open.
      if (
        navigationRef.isReady() &&
        navigationRef.getRootState()?.routeNames.includes('Tabs')
      ) {
        navigationRef.navigate('Tabs', { screen: 'Today' }, { pop: true });
      }
    }
    const subscriptions = [
      links.subscribe(url => url === TODAY_URL && openToday()),
      notifier.subscribe(event => event === 'pressed' && openToday()),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [links, navigationRef, notifier]);

  return navigationRef;
}
