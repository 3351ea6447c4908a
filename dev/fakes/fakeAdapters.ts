import type { SqlJsStatic } from 'sql.js';
import type { PlatformAdapters } from '../../src/platform/adapters';
import type { PermissionStatus } from '../../src/platform/notifier';
import type { SiblingApp } from '../../src/platform/siblingApps';
import { createFakeAccessibility } from './fakeAccessibility';
import { createFakeAppLifecycle } from './fakeAppLifecycle';
import { createFakeAuthenticator } from './fakeAuthenticator';
import type { FakeClock } from './fakeClock';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { createFakeDeviceLocale } from './fakeDeviceLocale';
import { createFakeDisk } from './fakeDisk';
import { createFakeDocumentPicker } from './fakeDocumentPicker';
import { createFakeFileSystem } from './fakeFileSystem';
import { createFakeLinks } from './fakeLinks';
import { createFakeNotifier } from './fakeNotifier';
import {
  createFakeHaptics,
  createFakePrivacyCover,
  createFakeWidgetHost,
} from './fakeOutputs';
import { FakePager } from './FakePager';
import { createFakePhotoPicker } from './fakePhotoPicker';
import {
  createFakePdfRenderer,
  createFakeViewCapture,
  type RenderView,
} from './fakeRenderers';
import { createFakeShareSheet } from './fakeShareSheet';
import { createSqlJsDriver } from './sqlJsDriver';

export interface DeviceOptions {
  /** A BCP 47 tag. */
  locale?: string;
  notifications?: PermissionStatus;
  fontScale?: number;
  screenReader?: boolean;
  reduceMotion?: boolean;
  siblingApps?: readonly SiblingApp[];
}

interface Environment {
  sqlJs: SqlJsStatic;
  clock: FakeClock;
  renderView: RenderView;
}

/** `PlatformAdapters` with each fake's controls, and the `disk` that they share. */
export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

export function createFakeAdapters(
  { sqlJs, clock, renderView }: Environment,
  {
    locale = 'en-US',
    notifications = 'notDetermined',
    fontScale = 1,
    screenReader = false,
    reduceMotion = false,
    siblingApps = [],
  }: DeviceOptions,
) {
  const disk = createFakeDisk();
  const appLifecycle = createFakeAppLifecycle();
  const notifier = createFakeNotifier(clock);
  notifier.permission = notifications;
  const adapters = {
    accessibility: createFakeAccessibility({
      fontScale,
      isScreenReaderEnabled: screenReader,
      isReduceMotionEnabled: reduceMotion,
    }),
    appLifecycle,
    authenticator: createFakeAuthenticator(appLifecycle),
    clock,
    deviceLocale: createFakeDeviceLocale(locale),
    documentPicker: createFakeDocumentPicker(disk, appLifecycle),
    fileSystem: createFakeFileSystem(disk),
    haptics: createFakeHaptics(),
    links: createFakeLinks(),
    notifier,
    pdfRenderer: createFakePdfRenderer(disk),
    photoPicker: createFakePhotoPicker(disk, appLifecycle),
    privacyCover: createFakePrivacyCover(),
    shareSheet: createFakeShareSheet(disk, appLifecycle),
    siblingApps,
    sqlDriver: createSqlJsDriver(sqlJs, disk),
    viewCapture: createFakeViewCapture(disk, renderView),
    widgetHost: createFakeWidgetHost(),
    DateTimePicker: FakeDateTimePicker as PlatformAdapters['DateTimePicker'],
    Pager: FakePager as PlatformAdapters['Pager'],
  } satisfies PlatformAdapters;
  return { ...adapters, disk };
}
