import type { PreviewQuery } from '../previewQuery';
import { Section } from './controls';
import type { SectionProps } from './sectionProps';

type Scenario = NonNullable<PreviewQuery['scenario']>;

const SCENARIO_LABELS: Record<Scenario, string> = {
  fresh: 'Fresh install',
  empty: 'Empty',
  threePeriods: 'Three periods',
  sixMonths: 'Six months',
  oneYear: 'One year',
  tenYears: 'Ten years',
  corrupt: 'Damaged file',
  newerSchema: 'Newer version',
};

export function ScenarioSection({ phone }: SectionProps) {
  return (
    <Section label="Scenario">
      <div className="panel-buttons">
        {Object.entries(SCENARIO_LABELS).map(([scenario, label]) => (
          <button
            key={scenario}
            onClick={() => phone.restartApp(scenario as Scenario)}
          >
            {label}
          </button>
        ))}
      </div>
      <p>A scenario replaces the diary that this browser has saved.</p>
    </Section>
  );
}
