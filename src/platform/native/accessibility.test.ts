import { AccessibilityInfo, Dimensions } from 'react-native';
import { describeEachPlatform } from '../../../test/support/platforms';
import { createAccessibility } from './accessibility';

function emitEvent(eventName, value) {
  const [, listener] = AccessibilityInfo.addEventListener.mock.calls.find(
    ([name]) => name === eventName,
  );
  listener(value);
}

function updateWindow(changes) {
  Dimensions.set({ window: { ...Dimensions.get('window'), ...changes } });
}

describeEachPlatform(() => {
  beforeEach(() => {
    jest.clearAllMocks();
    updateWindow({ fontScale: 1 });
  });

  test('reports a screen reader that was on at launch', async () => {
    const isEnabled = Promise.resolve(true);
    AccessibilityInfo.isScreenReaderEnabled.mockReturnValueOnce(isEnabled);
    const { getState } = createAccessibility();
    await isEnabled;
    expect(getState().isScreenReaderEnabled).toBe(true);
  });

  test.each([
    ['screenReaderChanged', 'isScreenReaderEnabled'],
    ['reduceMotionChanged', 'isReduceMotionEnabled'],
  ])('follows %s', (eventName, key) => {
    const { getState } = createAccessibility();
    emitEvent(eventName, true);
    expect(getState()[key]).toBe(true);
  });

  test('notifies subscribers of a new text size', () => {
    const { getState, subscribe } = createAccessibility();
    const fontScales = [];
    subscribe(() => fontScales.push(getState().fontScale));
    updateWindow({ fontScale: 2 });
    expect(fontScales).toEqual([2]);
  });

  test('returns the same state object after an unrelated window change', () => {
    const { getState } = createAccessibility();
    const initialState = getState();
    updateWindow({ width: 500 });
    expect(getState()).toBe(initialState);
  });

  test('queues an announcement behind current speech', () => {
    createAccessibility().announce('Saved');
    expect(
      AccessibilityInfo.announceForAccessibilityWithOptions,
    ).toHaveBeenCalledWith('Saved', { queue: true });
  });
});
