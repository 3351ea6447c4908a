import type { ReactElement } from 'react';

export interface PagerProps {
  /** One keyed element per page. The pager fills its parent, which needs a fixed height. */
  children: ReactElement[];
  pageIndex: number;
  /** Called when a swipe comes to rest on another page. */
  onPageChange(pageIndex: number): void;
}
