import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { useAdapters } from '../../hooks/useAdapters';
import { useAppStore } from '../../hooks/useAppStore';
import { useAttemptOpen } from '../../hooks/useAttemptOpen';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { BackgroundPreview } from './BackgroundPreview';
import { useBackgroundPhotoPicker } from './useBackgroundPhotoPicker';

export function BackgroundPhotoScreen() {
  const { t } = useTranslation();
  const { links } = useAdapters();
  const photoUri = useAppStore(state => state.backgroundPhotoUri);
  const updateSettings = useUpdateSettings();
  const { isPicking, isPermissionDenied, pickPhoto } =
    useBackgroundPhotoPicker();
  const attemptOpen = useAttemptOpen();
  const hasPhoto = photoUri !== null;
  const footer = (
    <Button
      label={hasPhoto ? t('settings.photo.change') : t('settings.photo.choose')}
      isBusy={isPicking}
      onPress={pickPhoto}
    />
  );
  return (
    <Screen title={t('settings.photo.title')} footer={footer}>
      {isPermissionDenied && (
        <Banner
          icon={ImageOff}
          title={t('settings.photo.deniedTitle')}
          message={t('settings.photo.deniedMessage')}
        >
          <Button
            label={t('common.actions.openSystemSettings')}
            variant="outline"
            onPress={() => attemptOpen(links.openSystemSettings)}
          />
        </Banner>
      )}
      <BackgroundPreview photoUri={photoUri} />
      <Card title={hasPhoto ? undefined : t('settings.photo.emptyMessage')}>
        <AppText color="textMuted">{t('settings.photo.explanation')}</AppText>
      </Card>
      {hasPhoto && (
        <Button
          label={t('settings.photo.remove')}
          variant="danger"
          disabled={isPicking}
          onPress={() => updateSettings({ backgroundUri: null })}
        />
      )}
    </Screen>
  );
}
