import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/Row';
import { useAppStore } from '../../hooks/useAppStore';

const FAILURE_KEYS = {
  failed: 'lock.failed',
  unavailable: 'lock.passcodeRequired',
  biometricsRequired: 'lock.biometricsRequired',
} as const;

export function AppLockRow() {
  const { t } = useTranslation();
  const isEnabled = useAppStore(state => state.settings.appLockEnabled);
  const doesWidgetFollowLock = useAppStore(
    state => state.settings.widgetDetailsHidden === null,
  );
  const setAppLockEnabled = useAppStore(state => state.setAppLockEnabled);
  const showToast = useAppStore(state => state.showToast);
  const showSaveFailure = useAppStore(state => state.showSaveFailure);

  function describeChange(isOn: boolean): string {
    if (doesWidgetFollowLock) {
      return isOn
        ? t('lock.turnedOnWidgetHidden')
        : t('lock.turnedOffWidgetShown');
    }
    return isOn ? t('lock.turnedOn') : t('lock.turnedOff');
  }

  async function changeAppLock(isOn: boolean): Promise<void> {
    try {
      const result = await setAppLockEnabled(isOn);
      if (result === 'authenticated') {
        showToast({ message: describeChange(isOn) });
      } else if (result !== 'cancelled') {
        showToast({ message: t(FAILURE_KEYS[result]), tone: 'error' });
      }
    } catch {
      showSaveFailure();
    }
  }

  return (
    <SwitchRow
      icon={Lock}
      label={t('lock.title')}
      isOn={isEnabled}
      onChange={changeAppLock}
    />
  );
}
