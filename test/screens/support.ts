import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { pressControl } from '../browser/previewPage';
import type { ScreenState } from '../browser/screenCatalog';

const SUPPORT_PLAN = {
  contactName: 'Sam',
  contactPhone: '07700 900123',
  planText:
    'Get outside for ten minutes.\nRemember that it eases when my period starts.',
};

async function openHelp(page: Page, t: TFunction) {
  await pressControl(page, t('help.title'));
}

async function openTreatments(page: Page, t: TFunction) {
  await pressControl(page, t('shell.tabs.Settings'), 'tab');
  await pressControl(page, new RegExp(`^${t('treatments.title')}`));
}

export const states: ScreenState[] = [
  { name: 'help', isFullHeight: true, open: openHelp },
  {
    name: 'helpWithPlan',
    query: {
      diary: { supportPlan: SUPPORT_PLAN, settings: { supportRegion: 'ZZ' } },
    },
    isFullHeight: true,
    open: openHelp,
  },
  {
    name: 'regionSheet',
    async open(page, t) {
      await openHelp(page, t);
      await pressControl(page, new RegExp(`^${t('help.region')}`));
    },
  },
  {
    name: 'planEditor',
    async open(page, t) {
      await openHelp(page, t);
      await pressControl(page, t('help.plan.write'));
    },
  },
  { name: 'treatmentsEmpty', open: openTreatments },
  {
    name: 'treatments',
    query: { scenario: 'sixMonths' },
    open: openTreatments,
  },
  {
    name: 'treatmentEditor',
    async open(page, t) {
      await openTreatments(page, t);
      await pressControl(page, t('treatments.add'));
      await pressControl(page, t('treatments.ongoing'), 'switch');
      await pressControl(page, t('common.actions.save'));
    },
  },
];
