import Svg, { Path } from 'react-native-svg';
import appMark from '../assets/appMark.json';
import { useTheme } from '../hooks/useTheme';

interface AppMarkProps {
  size: number;
  /** Defaults to the theme's accent. */
  color?: string;
}

/** The settling wave of the app icon. It is decorative. */
export function AppMark({ size, color }: AppMarkProps) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={appMark.pathData}
        fill="none"
        stroke={color ?? colors.accent}
        strokeWidth={appMark.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
