import { useEffect } from 'react';
import { useAdapters } from './useAdapters';

/** Content that replaces other content moves no focus, so screen readers are told of it. */
export function useAnnouncement(message: string): void {
  const { accessibility } = useAdapters();
  useEffect(() => accessibility.announce(message), [accessibility, message]);
}
