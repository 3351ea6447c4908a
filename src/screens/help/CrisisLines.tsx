import Siren from 'lucide-react-native/icons/siren';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { RowGroup } from '../../components/RowGroup';
import { listCrisisLines } from '../../domain/support';
import { spacing } from '../../theme';
import { CallRow } from './CallRow';
import { useSupportRegion } from './useSupportRegion';

/** Holds nothing that the user wrote, so the lock screen can show it. `children` are further rows. */
export function CrisisLines({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const lines = listCrisisLines(useSupportRegion());
  return (
    <>
      <Banner
        icon={Siren}
        title={t('help.emergencyTitle')}
        message={t('help.emergencyMessage')}
      />
      <RowGroup title={t('help.crisisLines')}>
        {lines.map(line => (
          <CallRow
            key={line.phoneNumber}
            name={line.name}
            phoneNumber={line.phoneNumber}
          />
        ))}
        {lines.length === 0 && (
          <AppText style={{ paddingVertical: spacing.md }}>
            {t('help.noLines')}
          </AppText>
        )}
        {children}
      </RowGroup>
    </>
  );
}
