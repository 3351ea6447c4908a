import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { describeEachPlatform } from '../../../test/support/platforms';
import { Pager } from './Pager';

const mockSetPage = jest.fn();

jest.mock('react-native-pager-view', () => {
  const { createElement, useImperativeHandle } = require('react');
  return function MockPagerView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ setPageWithoutAnimation: mockSetPage }));
    return createElement('PagerView', props);
  };
});

const PAGES = [0, 1, 2, 3].map(key => <View key={key} />);

function renderPager(initialPageIndex) {
  const onPageChange = jest.fn();
  const createPager = pageIndex => (
    <Pager pageIndex={pageIndex} onPageChange={onPageChange}>
      {PAGES}
    </Pager>
  );
  render(createPager(initialPageIndex));
  return {
    onPageChange,
    setPageIndex: pageIndex => screen.rerender(createPager(pageIndex)),
  };
}

function emitPageSelected(position) {
  fireEvent(screen.root, 'pageSelected', { nativeEvent: { position } });
}

function swipeToPage(position) {
  fireEvent(screen.root, 'pageScrollStateChanged', {
    nativeEvent: { pageScrollState: 'dragging' },
  });
  emitPageSelected(position);
}

describeEachPlatform(() => {
  beforeEach(() => mockSetPage.mockClear());

  test('starts on pageIndex', () => {
    renderPager(2);
    expect(screen.root.props.initialPage).toBe(2);
  });

  test('ignores the report of the initial page', () => {
    const { onPageChange } = renderPager(2);
    emitPageSelected(2);
    expect(onPageChange).not.toHaveBeenCalled();
  });

  test('reports a swipe', () => {
    const { onPageChange } = renderPager(2);
    swipeToPage(1);
    expect(onPageChange.mock.calls).toEqual([[1]]);
  });

  test('sends no command for the page that a swipe reached', () => {
    const { setPageIndex } = renderPager(2);
    swipeToPage(1);
    setPageIndex(1);
    expect(mockSetPage).not.toHaveBeenCalled();
  });

  test('moves to a new pageIndex', () => {
    renderPager(2).setPageIndex(0);
    expect(mockSetPage.mock.calls).toEqual([[0]]);
  });

  test('ignores the late report of an earlier command', () => {
    const { onPageChange, setPageIndex } = renderPager(0);
    setPageIndex(1);
    setPageIndex(2);
    emitPageSelected(1);
    emitPageSelected(2);
    expect(onPageChange).not.toHaveBeenCalled();
  });

  test('reports a swipe after a command that was never confirmed', () => {
    const { onPageChange, setPageIndex } = renderPager(0);
    setPageIndex(1);
    swipeToPage(2);
    expect(onPageChange.mock.calls).toEqual([[2]]);
  });
});
