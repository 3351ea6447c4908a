import { loadCatalog } from '../../i18n/loadCatalog';
import { isLocalDate } from '../date';
import { EMPTY_SUPPORT_PLAN } from '../model';
import { CRISIS_LINES, toPhoneUrl, validateSupportPlan } from '.';

test.each(CRISIS_LINES)('$name ($region) has a source and a date', line => {
  expect(line.sourceUrl).toMatch(/^https?:\/\//);
  expect(isLocalDate(line.checkedDate)).toBe(true);
});

test('the catalog names exactly the regions that have a crisis line', async () => {
  const { help } = await loadCatalog('en');
  expect(new Set(Object.keys(help.regions))).toEqual(
    new Set(CRISIS_LINES.map(line => line.region)),
  );
});

test.each([
  ['(030) 123-456', 'tel:030123456'],
  ['＋８１　３　１２３４', 'tel:+8131234'],
  ['\u202a+1 555\u20110100\u202c', 'tel:+15550100'],
])(
  'the phone number %j is accepted and dialed as %s',
  (contactPhone, expectedUrl) => {
    expect(
      validateSupportPlan({ ...EMPTY_SUPPORT_PLAN, contactPhone }),
    ).toBeNull();
    expect(toPhoneUrl(contactPhone)).toBe(expectedUrl);
  },
);

test('a phone number with letters is refused', () => {
  expect(
    validateSupportPlan({ ...EMPTY_SUPPORT_PLAN, contactPhone: 'ask Sam' }),
  ).toBe('invalidPhone');
});
