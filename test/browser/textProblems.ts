import type { Page } from '@playwright/test';
import { measureTexts, type Box, type MeasuredText } from './measureTexts';

/** Allows for subpixel rounding. */
const TOLERANCE_PIXELS = 1;
const MAX_QUOTE_LENGTH = 60;

function quoteText({ text }: MeasuredText): string {
  return `"${text.slice(0, MAX_QUOTE_LENGTH)}"`;
}

function isInside(inner: Box, outer: Box): boolean {
  return (
    inner.left >= outer.left - TOLERANCE_PIXELS &&
    inner.right <= outer.right + TOLERANCE_PIXELS &&
    inner.top >= outer.top - TOLERANCE_PIXELS &&
    inner.bottom <= outer.bottom + TOLERANCE_PIXELS
  );
}

function hasIntersection(first: Box, second: Box): boolean {
  const width =
    Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const height =
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return width > TOLERANCE_PIXELS && height > TOLERANCE_PIXELS;
}

function listFitProblems(text: MeasuredText): string[] {
  if (!text.lines.every(line => isInside(line, text.clipBox))) {
    return [`clipped: ${quoteText(text)}`];
  }
  if (!text.lines.every(line => isInside(line, text.containerBox))) {
    return [`overflowing: ${quoteText(text)}`];
  }
  return text.brokenWords.map(word => `broken word: "${word}"`);
}

/** Content scrolls under bars, toasts and pinned labels, so only texts of one layer are compared. */
function listOverlaps(text: MeasuredText, others: MeasuredText[]): string[] {
  return others
    .filter(
      other =>
        other.layerIndex === text.layerIndex &&
        other.lines.some(otherLine =>
          text.lines.some(line => hasIntersection(line, otherLine)),
        ),
    )
    .map(other => `overlapping: ${quoteText(text)} and ${quoteText(other)}`);
}

/** Returns the placeholders that are wider than their single-line input. It runs in the page. */
function listClippedPlaceholders(): string[] {
  const context = new OffscreenCanvas(1, 1).getContext('2d')!;
  return [...document.querySelectorAll('input')]
    .filter(input => {
      const style = getComputedStyle(input);
      const padding =
        parseFloat(style.paddingLeft) + parseFloat(style.paddingRight);
      context.font = `${style.fontSize} ${style.fontFamily}`;
      return (
        input.checkVisibility() &&
        input.value === '' &&
        context.measureText(input.placeholder).width >
          input.clientWidth - padding
      );
    })
    .map(input => input.placeholder);
}

/** Describes each visible text that is clipped, overflows, overlaps another or breaks inside a word. */
export async function findTextProblems(page: Page): Promise<string[]> {
  const texts = await page.evaluate(measureTexts);
  const placeholders = await page.evaluate(listClippedPlaceholders);
  const problems = [
    ...texts.flatMap((text, index) => [
      ...listFitProblems(text),
      ...listOverlaps(text, texts.slice(index + 1)),
    ]),
    ...placeholders.map(placeholder => `clipped: "${placeholder}"`),
  ];
  return [...new Set(problems)];
}
