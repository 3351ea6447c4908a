import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { createFakeAccessibility } from '../../dev/fakes/fakeAccessibility';
import { AdaptersContext } from './useAdapters';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

/** The part of the window above the keyboard. It ends at 500. */
const VIEWPORT = { top: 100, height: 400 };
const COVERED_INPUT = { top: 600, height: 50 };

function createView({ top, height }) {
  return { measureInWindow: onMeasured => onMeasured(0, top, 390, height) };
}

function renderScrollView({ input, containsInput = true }) {
  const accessibility = createFakeAccessibility({
    isScreenReaderEnabled: false,
    isReduceMotionEnabled: false,
    fontScale: 1,
  });
  const scrollTo = jest.fn();
  const scrollView = { ...createView(VIEWPORT), contains: () => containsInput };
  const ref = { current: { scrollTo, getNativeScrollRef: () => scrollView } };
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue(input && createView(input));
  const hook = renderHook(() => useScrollToFocusedInput(ref), {
    wrapper: ({ children }) => (
      <AdaptersContext value={{ accessibility }}>{children}</AdaptersContext>
    ),
  });
  return { ...hook, accessibility, ref, scrollTo };
}

function showKeyboard() {
  DeviceEventEmitter.emit('keyboardDidShow', {});
}

afterEach(() => {
  jest.restoreAllMocks();
});

test.each([
  ['under the keyboard', COVERED_INPUT, 190],
  ['just above the keyboard', { top: 440, height: 50 }, 30],
])('an input %s moves to 40 points above it', (_position, input, y) => {
  const { scrollTo } = renderScrollView({ input });
  showKeyboard();
  expect(scrollTo.mock.calls).toEqual([[{ y, animated: true }]]);
});

test('an input taller than the viewport keeps its top in view', () => {
  const { scrollTo } = renderScrollView({ input: { top: 300, height: 600 } });
  showKeyboard();
  expect(scrollTo.mock.calls).toMatchObject([[{ y: 200 }]]);
});

test('the distance is added to the current offset', () => {
  const { result, scrollTo } = renderScrollView({ input: COVERED_INPUT });
  result.current.onScroll({ nativeEvent: { contentOffset: { y: 1000 } } });
  showKeyboard();
  expect(scrollTo.mock.calls).toMatchObject([[{ y: 1190 }]]);
});

test('Reduce Motion turns the animation off', () => {
  const { accessibility, scrollTo } = renderScrollView({
    input: COVERED_INPUT,
  });
  act(() => accessibility.setState({ isReduceMotionEnabled: true }));
  showKeyboard();
  expect(scrollTo.mock.calls).toMatchObject([[{ animated: false }]]);
});

test.each([
  ['the input is in view', { input: { top: 410, height: 50 } }],
  ['no input has focus', { input: null }],
  [
    'the input belongs to another screen',
    { input: COVERED_INPUT, containsInput: false },
  ],
])('nothing scrolls if %s', (_condition, layout) => {
  const { scrollTo } = renderScrollView(layout);
  showKeyboard();
  expect(scrollTo).not.toHaveBeenCalled();
});

test('a screen without a scroll view ignores the keyboard', () => {
  const { ref } = renderScrollView({ input: COVERED_INPUT });
  ref.current = null;
  expect(showKeyboard).not.toThrow();
});

test('nothing scrolls after unmounting', () => {
  const { scrollTo, unmount } = renderScrollView({ input: COVERED_INPUT });
  unmount();
  showKeyboard();
  expect(scrollTo).not.toHaveBeenCalled();
});
