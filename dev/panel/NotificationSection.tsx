import { toZonedDateTime } from '../../src/domain/date';
import type { FakeNotification } from '../fakes/fakeNotifier';
import { Section, SelectField } from './controls';
import type { SectionProps } from './sectionProps';

const MAX_LISTED_COUNT = 4;

const PERMISSION_LABELS = {
  notDetermined: 'Not asked yet',
  granted: 'Granted',
  denied: 'Denied',
};

function formatTrigger({ time, instant }: FakeNotification, timeZone: string) {
  if (instant === undefined) {
    return `Daily ${time}`;
  }
  const trigger = toZonedDateTime(instant, timeZone);
  return `${trigger.date} ${trigger.time}`;
}

export function NotificationSection({ phone, adapters }: SectionProps) {
  const { appLifecycle, clock, notifier } = adapters;
  const unlistedCount = notifier.scheduled.length - MAX_LISTED_COUNT;
  return (
    <Section label="Notifications">
      <SelectField
        label="Permission"
        value={notifier.permission}
        options={PERMISSION_LABELS}
        onChange={notifications => {
          appLifecycle.runInSystemUi(() => {
            notifier.permission = notifications;
          });
          phone.updateQuery({ notifications });
        }}
      />
      {notifier.scheduled.slice(0, MAX_LISTED_COUNT).map(notification => (
        <div className="panel-field" key={notification.id}>
          <span>
            {notification.message}
            <small>{formatTrigger(notification, clock.getTimeZone())}</small>
          </span>
          <button onClick={() => notifier.fireNotification(notification.id)}>
            Fire now
          </button>
        </div>
      ))}
      {unlistedCount > 0 && <p>And {unlistedCount} more.</p>}
      {notifier.scheduled.length === 0 && <p>No reminder is scheduled.</p>}
    </Section>
  );
}
