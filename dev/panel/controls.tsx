import type { ReactNode } from 'react';

interface LabelledProps {
  label: string;
  children: ReactNode;
}

export function Section({ label, children }: LabelledProps) {
  return (
    <section className="panel-section" aria-label={label}>
      <h2>{label}</h2>
      {children}
    </section>
  );
}

export function Field({ label, children }: LabelledProps) {
  return (
    <label className="panel-field">
      <span>{label}</span>
      {children}
    </label>
  );
}

interface SelectFieldProps<Value extends string> {
  label: string;
  value: string;
  /** The label of each value. */
  options: Record<Value, string>;
  onChange(value: Value): void;
}

export function SelectField<Value extends string>({
  label,
  value,
  options,
  onChange,
}: SelectFieldProps<Value>) {
  return (
    <Field label={label}>
      <select
        value={value}
        onChange={({ target }) => onChange(target.value as Value)}
      >
        {!(value in options) && <option>{value}</option>}
        {Object.entries<string>(options).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </Field>
  );
}

interface CheckboxFieldProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function CheckboxField({
  label,
  isChecked,
  onChange,
}: CheckboxFieldProps) {
  return (
    <Field label={label}>
      <input
        type="checkbox"
        checked={isChecked}
        onChange={({ target }) => onChange(target.checked)}
      />
    </Field>
  );
}
