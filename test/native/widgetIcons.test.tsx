import { render } from '@testing-library/react-native';
import { Circle, Path } from 'react-native-svg';
import widgetIcons from '../../src/assets/widgetIcons.json';
import { MOOD_ICONS } from '../../src/components/MoodIcon';
import { PHASE_ICONS } from '../../src/components/PhaseBadge';

test.each(Object.entries({ ...PHASE_ICONS, ...MOOD_ICONS }))(
  "the widget's %s icon has the shapes of the app's",
  (name, AppIcon) => {
    const view = render(<AppIcon />);
    const shapes = widgetIcons[name];
    expect(shapes.match(/(?<= d=')[^']+/g)).toEqual(
      view.UNSAFE_getAllByType(Path).map(path => path.props.d),
    );
    expect(shapes.match(/<circle/g) ?? []).toHaveLength(
      view.UNSAFE_queryAllByType(Circle).length,
    );
  },
);
