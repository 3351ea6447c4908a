import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { LanguageTheme } from '../../components/LanguageTheme';
import { ChoiceRow, LinkRow } from '../../components/Row';
import { DividedList } from '../../components/RowGroup';
import { LANGUAGES, type Language } from '../../domain/model';
import { LANGUAGE_NAMES } from '../../i18n/languages';

interface LanguageRowProps {
  language: Language;
  onChange(language: Language): void;
}

export function LanguageRow({ language, onChange }: LanguageRowProps) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const closeSheet = () => setIsChoosing(false);
  return (
    <>
      <LinkRow
        icon={Languages}
        label={t('report.language')}
        value={LANGUAGE_NAMES[language]}
        onPress={() => setIsChoosing(true)}
      />
      <BottomSheet
        isVisible={isChoosing}
        title={t('report.language')}
        onClose={closeSheet}
      >
        <View role="radiogroup" aria-label={t('report.language')}>
          <DividedList>
            {LANGUAGES.map(option => (
              <LanguageTheme key={option} language={option}>
                <ChoiceRow
                  label={LANGUAGE_NAMES[option]}
                  accessibilityLanguage={option}
                  isSelected={option === language}
                  onPress={() => {
                    closeSheet();
                    onChange(option);
                  }}
                />
              </LanguageTheme>
            ))}
          </DividedList>
        </View>
        <Button
          variant="secondary"
          label={t('common.actions.cancel')}
          onPress={closeSheet}
        />
      </BottomSheet>
    </>
  );
}
