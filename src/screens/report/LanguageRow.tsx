import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { SelectRow } from '../../components/SelectRow';
import { LANGUAGES, type Language } from '../../domain/model';
import { LANGUAGE_NAMES } from '../../i18n/languages';

const OPTIONS = LANGUAGES.map(language => ({
  value: language,
  label: LANGUAGE_NAMES[language],
  language,
}));

interface LanguageRowProps {
  language: Language;
  onChange(language: Language): void;
}

export function LanguageRow({ language, onChange }: LanguageRowProps) {
  const { t } = useTranslation();
  return (
    <SelectRow
      icon={Languages}
      label={t('report.language')}
      valueText={LANGUAGE_NAMES[language]}
      value={language}
      options={OPTIONS}
      onChange={onChange}
    />
  );
}
