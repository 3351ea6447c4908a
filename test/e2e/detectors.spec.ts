import { expect, test } from '@playwright/test';
import { findAxeViolations, loadAxe } from '../browser/axeViolations';
import { findTextProblems } from '../browser/textProblems';

const BROKEN_ELEMENTS = [
  {
    html: '<p style="width: 40px; overflow: hidden">Einstellungen</p>',
    expectedProblem: 'clipped: "Einstellungen"',
  },
  {
    html: '<p style="width: 40px; height: 1lh; overflow: hidden">Second line</p>',
    expectedProblem: 'clipped: "Second line"',
  },
  {
    html: '<input style="width: 40px" placeholder="Search notes">',
    expectedProblem: 'clipped: "Search notes"',
  },
  {
    html: '<div style="width: 40px; background: pink"><p style="width: 200px">Headache</p></div>',
    expectedProblem: 'overflowing: "Headache"',
  },
  {
    html: '<div>Title</div><div style="margin-top: -14px">Date</div>',
    expectedProblem: 'overlapping: "Title" and "Date"',
  },
  {
    html: '<p style="width: 40px; overflow-wrap: break-word">Müdigkeit</p>',
    expectedProblem: 'broken word: "Müdigkeit"',
  },
];

for (const { html, expectedProblem } of BROKEN_ELEMENTS) {
  test(`the text check reports ${expectedProblem}`, async ({ page }) => {
    await page.setContent(html);

    expect(await findTextProblems(page)).toEqual([expectedProblem]);
  });
}

test('the text check accepts a break at a soft hyphen', async ({ page }) => {
  await page.setContent('<p style="width: 80px">Schlaf&shy;losigkeit</p>');

  expect(await findTextProblems(page)).toEqual([]);
});

test('the text check accepts text that scrolls into view', async ({ page }) => {
  await page.setContent(
    '<p style="width: 60px; height: 1lh; overflow: hidden auto">Second line</p>',
  );

  expect(await findTextProblems(page)).toEqual([]);
});

test('the axe check reports a button without a name', async ({ page }) => {
  await page.setContent('<button></button>');
  await loadAxe(page);

  expect(await findAxeViolations(page)).toContainEqual(
    expect.stringMatching(/^button-name/),
  );
});
