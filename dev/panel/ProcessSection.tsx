import { CheckboxField, Section, SelectField } from './controls';
import type { SectionProps } from './sectionProps';

const UNLOCK_LABELS = {
  authenticated: 'Succeeds',
  cancelled: 'Is cancelled',
  failed: 'Fails',
  unavailable: 'No passcode set',
  biometricsRequired: 'Needs biometrics',
};

export function ProcessSection({ phone, adapters }: SectionProps) {
  const { appLifecycle, authenticator, disk } = adapters;
  const isActive = appLifecycle.getState() === 'active';
  return (
    <Section label="App">
      <SelectField
        label="Unlock prompt"
        value={authenticator.result}
        options={UNLOCK_LABELS}
        onChange={unlock => {
          authenticator.result = unlock;
          phone.updateQuery({ unlock });
        }}
      />
      <CheckboxField
        label="Storage is full"
        isChecked={disk.isFull}
        onChange={isFull => {
          disk.isFull = isFull;
          phone.rerender();
        }}
      />
      <div className="panel-buttons">
        <button
          onClick={() =>
            appLifecycle.setState(isActive ? 'background' : 'active')
          }
        >
          {isActive ? 'Send to background' : 'Return to app'}
        </button>
        <button onClick={() => phone.restartApp()}>Restart</button>
      </div>
    </Section>
  );
}
