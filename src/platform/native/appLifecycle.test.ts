import { AppState } from 'react-native';
import { describeEachPlatform } from '../../../test/support/platforms';
import { createAppLifecycle } from './appLifecycle';

describeEachPlatform(() => {
  beforeEach(() => jest.clearAllMocks());

  test.each([
    ['active', 'active'],
    ['inactive', 'inactive'],
    ['background', 'background'],
    ['unknown', 'background'],
    [null, 'background'],
  ])('reports the status %s as %s', (status, expectedState) => {
    AppState.currentState = status;
    expect(createAppLifecycle().getState()).toBe(expectedState);
  });

  test('passes changes to the listener', () => {
    const listener = jest.fn();
    createAppLifecycle().subscribe(listener);
    const [eventName, emitChange] = AppState.addEventListener.mock.calls[0];
    emitChange('background');
    expect(eventName).toBe('change');
    expect(listener).toHaveBeenCalledWith('background');
  });

  test('removes the native listener on unsubscribe', () => {
    createAppLifecycle().subscribe(jest.fn())();
    const subscription = AppState.addEventListener.mock.results[0].value;
    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});
