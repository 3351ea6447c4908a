import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Field } from '../../components/Field';
import { Stepper } from '../../components/Stepper';
import { MAX_CYCLE_WINDOW_DAYS, type CycleWindow } from '../../domain/model';
import { CycleWindowStatus } from './CycleWindowStatus';

interface CycleWindowFieldsProps {
  cycleWindow: CycleWindow;
  onChange(cycleWindow: CycleWindow): void;
}

export function CycleWindowFields({
  cycleWindow,
  onChange,
}: CycleWindowFieldsProps) {
  const { t } = useTranslation();
  const fields = [
    {
      name: 'daysBeforePeriod',
      label: t('reminders.editor.start'),
      formatValue: (count: number) =>
        t('reminders.editor.daysBefore', { count }),
    },
    {
      name: 'durationDays',
      label: t('reminders.editor.duration'),
      formatValue: (count: number) => t('common.dayCount', { count }),
    },
  ] as const;

  return (
    <Card>
      {fields.map(({ name, label, formatValue }) => (
        <Field key={name} label={label}>
          <Stepper
            label={label}
            value={cycleWindow[name]}
            minValue={1}
            maxValue={MAX_CYCLE_WINDOW_DAYS}
            formatValue={formatValue}
            onChange={value => onChange({ ...cycleWindow, [name]: value })}
          />
        </Field>
      ))}
      <Divider />
      <CycleWindowStatus cycleWindow={cycleWindow} />
      <AppText variant="footnote" color="textMuted">
        {t('reminders.editor.cycleHint')}
      </AppText>
    </Card>
  );
}
