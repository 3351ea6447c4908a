import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ChoiceRow, LinkRow } from '../../components/Row';
import { DividedList } from '../../components/RowGroup';
import { useLocalization } from '../../hooks/useLocalization';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { LOCALE_OPTIONS } from '../../i18n/formatter';
import { useSupportRegion } from './useSupportRegion';

/** The ISO 3166-1 code for an unknown region. */
const OTHER_REGION = 'ZZ';

export function RegionRow() {
  const { t, localeTag, region: deviceRegion } = useLocalization();
  const updateSettings = useUpdateSettings();
  const region = useSupportRegion();
  const [isChoosing, setIsChoosing] = useState(false);

  const otherOption = { code: OTHER_REGION, name: t('help.otherRegion') };
  const options = Object.entries(t('help.regions', { returnObjects: true }))
    .map(([code, name]) => ({ code, name }))
    .sort((first, second) =>
      first.name.localeCompare(second.name, localeTag, LOCALE_OPTIONS),
    );
  const selectedOption =
    options.find(option => option.code === region) ?? otherOption;

  function chooseRegion(code: string): void {
    setIsChoosing(false);
    updateSettings({ supportRegion: code === deviceRegion ? null : code });
  }

  return (
    <>
      <LinkRow
        icon={Globe}
        label={t('help.region')}
        value={selectedOption.name}
        onPress={() => setIsChoosing(true)}
      />
      <BottomSheet
        isVisible={isChoosing}
        title={t('help.region')}
        onClose={() => setIsChoosing(false)}
      >
        <View role="radiogroup" aria-label={t('help.region')}>
          <DividedList>
            {[...options, otherOption].map(({ code, name }) => (
              <ChoiceRow
                key={code}
                label={name}
                isSelected={code === selectedOption.code}
                onPress={() => chooseRegion(code)}
              />
            ))}
          </DividedList>
        </View>
        <Button
          variant="secondary"
          label={t('common.actions.cancel')}
          onPress={() => setIsChoosing(false)}
        />
      </BottomSheet>
    </>
  );
}
