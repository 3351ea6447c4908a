import { addDays } from '../../src/domain/date';
import { readClock } from '../../src/platform/clock';
import { Field, Section } from './controls';
import type { SectionProps } from './sectionProps';

const DAY_STEPS = [
  { label: '− 1 day', dayCount: -1 },
  { label: '+ 1 day', dayCount: 1 },
  { label: '+ 1 week', dayCount: 7 },
];

export function ClockSection({ phone, adapters }: SectionProps) {
  const { clock, appLifecycle } = adapters;
  const { date, time } = readClock(clock);

  /** As on a phone, the app learns of the change when it returns from the system settings. */
  function setNow(now: string): void {
    appLifecycle.runInSystemUi(() => clock.setNow(now));
    phone.updateQuery({ now });
  }

  return (
    <Section label="Clock">
      <Field label="Now">
        <input
          type="datetime-local"
          min="2000-01-01T00:00"
          max="2099-12-31T23:59"
          required
          key={`${date}T${time}`}
          defaultValue={`${date}T${time}`}
          onBlur={({ target }) => target.validity.valid && setNow(target.value)}
          onKeyDown={({ key, currentTarget }) =>
            key === 'Enter' && currentTarget.blur()
          }
        />
      </Field>
      <div className="panel-buttons">
        {DAY_STEPS.map(({ label, dayCount }) => (
          <button
            key={label}
            onClick={() => setNow(`${addDays(date, dayCount)}T${time}`)}
          >
            {label}
          </button>
        ))}
      </div>
    </Section>
  );
}
