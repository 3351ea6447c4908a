import appMark from '../assets/appMark.json';
import widgetIcons from '../assets/widgetIcons.json';
import type { WidgetIconName } from '../domain/widget';

export type WidgetImageName = WidgetIconName | 'appMark';

// Widgets cannot render React Native components, so widgetIcons.json holds the
// shapes of the Lucide icons that PhaseBadge and MoodIcon show.
const SHAPES: Record<WidgetImageName, string> = {
  ...widgetIcons,
  appMark: `<path d='${appMark.pathData}' stroke-width='${appMark.strokeWidth}'/>`,
};

export function createWidgetIconSvg(
  name: WidgetImageName,
  color: string,
): string {
  return `<svg xmlns='http://www.w3.org/2000/svg' width='24' height='24' viewBox='0 0 24 24'><g fill='none' stroke='${color}' stroke-width='2' stroke-linecap='round' stroke-linejoin='round'>${SHAPES[name]}</g></svg>`;
}
