import { useEffect } from 'react';
import { useAdapters } from '../../hooks/useAdapters';

/** A step that replaces the screen's content moves no focus, so screen readers are told of it. */
export function useAnnouncement(message: string): void {
  const { accessibility } = useAdapters();
  useEffect(() => accessibility.announce(message), [accessibility, message]);
}
