import Globe from 'lucide-react-native/icons/globe';
import { SelectRow } from '../../components/SelectRow';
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

  const otherOption = { value: OTHER_REGION, label: t('help.otherRegion') };
  const options = Object.entries(t('help.regions', { returnObjects: true }))
    .map(([value, label]) => ({ value, label }))
    .sort((first, second) =>
      first.label.localeCompare(second.label, localeTag, LOCALE_OPTIONS),
    );
  const selectedOption =
    options.find(option => option.value === region) ?? otherOption;

  return (
    <SelectRow
      icon={Globe}
      label={t('help.region')}
      valueText={selectedOption.label}
      value={selectedOption.value}
      options={[...options, otherOption]}
      onChange={code =>
        updateSettings({ supportRegion: code === deviceRegion ? null : code })
      }
    />
  );
}
