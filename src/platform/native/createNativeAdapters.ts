import type { PlatformAdapters } from '../adapters';
import { SIBLING_APPS } from '../siblingApps';
import { createAccessibility } from './accessibility';
import { createAppLifecycle } from './appLifecycle';
import { createAuthenticator } from './authenticator';
import { createClock } from './clock';
import { DateTimePicker } from './DateTimePicker';
import { createDeviceLocale } from './deviceLocale';
import { createDocumentPicker } from './documentPicker';
import { createFileSystem } from './fileSystem';
import { createHaptics } from './haptics';
import { createLinks } from './links';
import { createNotifier } from './notifier';
import { Pager } from './Pager';
import { createPdfRenderer } from './pdfRenderer';
import { createPhotoPicker } from './photoPicker';
import { createPrivacyCover } from './privacyCover';
import { createShareSheet } from './shareSheet';
import { createSqlDriver } from './sqlDriver';
import { createViewCapture } from './viewCapture';
import { createWidgetHost } from './widgetHost';

/** Opens no file and shows no prompt: it also runs when a widget or a notification starts the process. */
export function createNativeAdapters(): PlatformAdapters {
  const clock = createClock();
  return {
    accessibility: createAccessibility(),
    appLifecycle: createAppLifecycle(),
    authenticator: createAuthenticator(),
    clock,
    deviceLocale: createDeviceLocale(),
    documentPicker: createDocumentPicker(),
    fileSystem: createFileSystem(),
    haptics: createHaptics(),
    links: createLinks(),
    notifier: createNotifier(clock),
    pdfRenderer: createPdfRenderer(),
    photoPicker: createPhotoPicker(),
    privacyCover: createPrivacyCover(),
    shareSheet: createShareSheet(),
    siblingApps: SIBLING_APPS,
    sqlDriver: createSqlDriver(),
    viewCapture: createViewCapture(),
    widgetHost: createWidgetHost(),
    DateTimePicker,
    Pager,
  };
}
