import { useRef, useState, type CSSProperties, type PointerEvent } from 'react';
import type { PagerProps } from '../../src/platform/pager';

const MIN_DRAG_DISTANCE = 10;
const MIN_SWIPE_DISTANCE = 50;
const SETTLE_MILLISECONDS = 180;

/** Follows a mouse or touch drag, and reports the page once it has come to rest. */
export function BrowserPager({
  children,
  pageIndex,
  onPageChange,
}: PagerProps) {
  const dragStartX = useRef<number | null>(null);
  const [offset, setOffset] = useState(0);
  const [isSettling, setIsSettling] = useState(false);

  function continueDrag(event: PointerEvent<HTMLElement>): void {
    if (dragStartX.current === null || event.buttons === 0) {
      return;
    }
    const distance = event.clientX - dragStartX.current;
    if (offset !== 0 || Math.abs(distance) > MIN_DRAG_DISTANCE) {
      // With the pointer captured, the release does not click the day under it.
      event.currentTarget.setPointerCapture(event.pointerId);
      setOffset(distance);
    }
  }

  function endDrag(event: PointerEvent<HTMLElement>): void {
    dragStartX.current = null;
    if (offset === 0 || isSettling) {
      return;
    }
    const step = -Math.sign(offset);
    const isPageChange =
      Math.abs(offset) >= MIN_SWIPE_DISTANCE && pageIndex + step in children;
    setIsSettling(true);
    setOffset(isPageChange ? -step * event.currentTarget.clientWidth : 0);
    setTimeout(() => {
      setIsSettling(false);
      setOffset(0);
      if (isPageChange) {
        onPageChange(pageIndex + step);
      }
    }, SETTLE_MILLISECONDS);
  }

  /** A phone's pager also lays out only the current page and its neighbors. */
  function getPageStyle(index: number): CSSProperties {
    if (Math.abs(index - pageIndex) > 1) {
      return { display: 'none' };
    }
    return {
      position: 'absolute',
      inset: 0,
      display: 'grid',
      gridTemplate: '100% / 100%',
      translate: `calc(${(index - pageIndex) * 100}% + ${offset}px)`,
      transition: isSettling
        ? `translate ${SETTLE_MILLISECONDS}ms ease-out`
        : 'none',
    };
  }

  return (
    <div
      data-testid="pager"
      onPointerDown={event => {
        dragStartX.current = isSettling ? null : event.clientX;
      }}
      onPointerMove={continueDrag}
      onPointerUp={endDrag}
      onPointerCancel={endDrag}
      style={{
        position: 'relative',
        flex: 1,
        overflow: 'clip',
        touchAction: 'pan-y',
        userSelect: 'none',
      }}
    >
      {children.map((page, index) => (
        <div
          key={page.key}
          inert={index !== pageIndex}
          aria-hidden={index !== pageIndex}
          style={getPageStyle(index)}
        >
          {page}
        </div>
      ))}
    </div>
  );
}
