import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text, View } from 'react-native';
import { readViewText } from './readViewText';

test('returns one line for each text element inside the view', async () => {
  const viewRef = createRef();
  render(
    <View>
      <Text>Outside</Text>
      <View ref={viewRef}>
        <Text>Day {24}</Text>
        <Text>PMS</Text>
      </View>
    </View>,
  );

  expect(await readViewText(viewRef.current)).toBe('Day 24\nPMS');
});
