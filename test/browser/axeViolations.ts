import type { Page } from '@playwright/test';
import type Axe from 'axe-core';

declare const axe: typeof Axe;

const FAILING_IMPACTS = ['serious', 'critical'];
const MAX_HTML_LENGTH = 200;

export async function loadAxe(page: Page): Promise<void> {
  await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
}

/** Describes each serious or critical violation of axe's default rules. Call `loadAxe` first. */
export async function findAxeViolations(page: Page): Promise<string[]> {
  const violations = await page.evaluate(async () => {
    const results = await axe.run({ resultTypes: ['violations'] });
    return results.violations;
  });
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) =>
      nodes.map(
        node =>
          `${id}: ${node.html.slice(0, MAX_HTML_LENGTH)} ${node.failureSummary}`,
      ),
    );
}
