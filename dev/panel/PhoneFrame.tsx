import { readClock } from '../../src/platform/clock';
import type { Phone } from './usePhone';

export const SCREEN_SIZES = {
  Standard: { width: 390, height: 800 },
  Small: { width: 320, height: 548 },
  Large: { width: 430, height: 880 },
};

interface PhoneFrameProps {
  phone: Phone;
  sizeName: keyof typeof SCREEN_SIZES;
  colorScheme: string;
}

export function PhoneFrame({ phone, sizeName, colorScheme }: PhoneFrameProps) {
  const { adapters } = phone;
  const notification = adapters?.notifier.displayed.at(-1);
  const returnToApp = () => adapters?.appLifecycle.setState('active');

  return (
    <div className="phone">
      <div className="phone-status">
        {adapters && readClock(adapters.clock).time}
      </div>
      <div className="phone-screen" style={SCREEN_SIZES[sizeName]}>
        <iframe
          key={phone.frameKey}
          ref={phone.frameRef}
          title="Ebbnote"
          src={phone.frameUrl}
          // An iframe's color-scheme sets prefers-color-scheme inside it.
          style={{ colorScheme }}
        />
        {adapters?.appLifecycle.getState() === 'background' && (
          <button className="phone-cover" onClick={returnToApp}>
            Ebbnote is in the background. Click to return.
          </button>
        )}
        {notification && (
          <button
            className="phone-notification"
            onClick={() => {
              returnToApp();
              adapters?.notifier.pressNotification(notification.id);
            }}
          >
            <strong>Ebbnote</strong>
            {notification.message}
          </button>
        )}
      </div>
    </div>
  );
}
