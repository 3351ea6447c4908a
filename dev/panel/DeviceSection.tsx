import { CheckboxField, Section, SelectField } from './controls';
import type { SectionProps } from './sectionProps';

const LOCALES =
  'en-GB en-US de-DE es-ES fr-FR it-IT nl-NL pt-BR ja-JP ko-KR zh-CN zh-TW th-TH';
const localeNames = new Intl.DisplayNames('en', { type: 'language' });
const LOCALE_LABELS = Object.fromEntries(
  LOCALES.split(' ').map(locale => [locale, localeNames.of(locale) ?? locale]),
);

const FONT_SCALE_LABELS = { 1: '100%', 1.3: '130%', 1.6: '160%', 2: '200%' };

export function DeviceSection({ phone, adapters }: SectionProps) {
  const { accessibility, appLifecycle, deviceLocale } = adapters;
  const state = accessibility.getState();
  return (
    <Section label="System settings">
      <SelectField
        label="Language"
        value={deviceLocale.getPreferences().languageTags[0] ?? ''}
        options={LOCALE_LABELS}
        onChange={locale => {
          appLifecycle.runInSystemUi(() => deviceLocale.setLocale(locale));
          phone.updateQuery({ locale });
        }}
      />
      <SelectField<string>
        label="Text size"
        value={String(state.fontScale)}
        options={FONT_SCALE_LABELS}
        onChange={value => {
          accessibility.setState({ fontScale: Number(value) });
          phone.updateQuery({ fontScale: Number(value) });
        }}
      />
      <CheckboxField
        label="Screen reader"
        isChecked={state.isScreenReaderEnabled}
        onChange={screenReader => {
          accessibility.setState({ isScreenReaderEnabled: screenReader });
          phone.updateQuery({ screenReader });
        }}
      />
      <CheckboxField
        label="Reduce motion"
        isChecked={state.isReduceMotionEnabled}
        onChange={reduceMotion => {
          accessibility.setState({ isReduceMotionEnabled: reduceMotion });
          phone.updateQuery({ reduceMotion });
        }}
      />
    </Section>
  );
}
