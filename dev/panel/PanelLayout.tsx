import { useState } from 'react';
import type { PreviewQuery } from '../previewQuery';
import { ClockSection } from './ClockSection';
import { Section, SelectField } from './controls';
import { DeviceSection } from './DeviceSection';
import { NotificationSection } from './NotificationSection';
import { OutputSection } from './OutputSection';
import { PhoneFrame, type SCREEN_SIZES } from './PhoneFrame';
import { ProcessSection } from './ProcessSection';
import { ScenarioSection } from './ScenarioSection';
import { usePhone } from './usePhone';

const SIZE_LABELS = {
  Small: 'Small (320)',
  Standard: 'Standard (390)',
  Large: 'Large (430)',
};

const COLOR_SCHEME_LABELS = {
  'light dark': 'Same as browser',
  light: 'Light',
  dark: 'Dark',
};

export function PanelLayout({ initialQuery }: { initialQuery: PreviewQuery }) {
  const phone = usePhone(initialQuery);
  const [sizeName, setSizeName] =
    useState<keyof typeof SCREEN_SIZES>('Standard');
  const [colorScheme, setColorScheme] = useState('light dark');
  const { adapters } = phone;

  return (
    <div className="panel-layout">
      <PhoneFrame phone={phone} sizeName={sizeName} colorScheme={colorScheme} />
      <aside className="panel" aria-label="Preview controls">
        <h1>Ebbnote preview</h1>
        <p>
          The real app on real SQLite. These controls stand in for the phone,
          and a reload is a restart.
        </p>
        {adapters && (
          <div className="panel-sections">
            <ScenarioSection phone={phone} adapters={adapters} />
            <ClockSection phone={phone} adapters={adapters} />
            <ProcessSection phone={phone} adapters={adapters} />
            <Section label="Screen">
              <SelectField<keyof typeof SCREEN_SIZES>
                label="Size"
                value={sizeName}
                options={SIZE_LABELS}
                onChange={setSizeName}
              />
              <SelectField
                label="Appearance"
                value={colorScheme}
                options={COLOR_SCHEME_LABELS}
                onChange={setColorScheme}
              />
            </Section>
            <DeviceSection phone={phone} adapters={adapters} />
            <NotificationSection phone={phone} adapters={adapters} />
            <OutputSection phone={phone} adapters={adapters} />
          </div>
        )}
      </aside>
    </div>
  );
}
