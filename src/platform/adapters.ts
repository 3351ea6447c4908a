import type { ComponentType } from 'react';
import type { Accessibility } from './accessibility';
import type { AppLifecycle } from './appLifecycle';
import type { Authenticator } from './authenticator';
import type { Clock } from './clock';
import type { DateTimePickerProps } from './dateTimePicker';
import type { DeviceLocale } from './deviceLocale';
import type { DocumentPicker } from './documentPicker';
import type { FileSystem } from './fileSystem';
import type { Haptics } from './haptics';
import type { Links } from './links';
import type { Notifier } from './notifier';
import type { PagerProps } from './pager';
import type { PdfRenderer } from './pdfRenderer';
import type { PhotoPicker } from './photoPicker';
import type { PrivacyCover } from './privacyCover';
import type { ShareSheet } from './shareSheet';
import type { SiblingApp } from './siblingApps';
import type { SqlDriver } from './sqlDriver';
import type { ViewCapture } from './viewCapture';
import type { WidgetHost } from './widgetHost';

/** Everything that the app needs from the operating system. The entry point supplies it. */
export interface PlatformAdapters {
  accessibility: Accessibility;
  appLifecycle: AppLifecycle;
  authenticator: Authenticator;
  clock: Clock;
  deviceLocale: DeviceLocale;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  haptics: Haptics;
  links: Links;
  notifier: Notifier;
  pdfRenderer: PdfRenderer;
  photoPicker: PhotoPicker;
  privacyCover: PrivacyCover;
  shareSheet: ShareSheet;
  siblingApps: readonly SiblingApp[];
  sqlDriver: SqlDriver;
  viewCapture: ViewCapture;
  widgetHost: WidgetHost;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  Pager: ComponentType<PagerProps>;
}
