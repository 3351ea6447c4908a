import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import type { JournalFilter } from '../../domain/journal';
import { MOOD_KINDS, SYMPTOMS, type Symptom } from '../../domain/model';
import { spacing } from '../../theme';

interface FilterChipsProps {
  filter: JournalFilter;
  onChange(filter: JournalFilter): void;
}

export const FilterChips = memo(({ filter, onChange }: FilterChipsProps) => {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedSymptom = filter.type === 'symptom' ? filter.symptom : null;
  const closeSheet = () => setIsSheetVisible(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  function selectSymptom(symptom: Symptom) {
    onChange({ type: 'symptom', symptom });
    closeSheet();
  }

  return (
    <View>
      <View
        role="radiogroup"
        aria-label={t('journal.filter.label')}
        style={styles.chips}
      >
        <Chip
          label={t('journal.filter.all')}
          isSelected={filter.type === 'all'}
          onPress={() => onChange({ type: 'all' })}
        />
        {MOOD_KINDS.map(kind => (
          <Chip
            key={kind}
            label={t(`common.moodKinds.${kind}`)}
            isSelected={filter.type === 'mood' && filter.kind === kind}
            onPress={() => onChange({ type: 'mood', kind })}
          />
        ))}
        <Chip
          label={
            selectedSymptom
              ? t(`common.symptoms.${selectedSymptom}`)
              : t('journal.filter.symptom')
          }
          isSelected={selectedSymptom !== null}
          onPress={openSheet}
        />
      </View>
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('journal.filter.symptomTitle')}
        onClose={closeSheet}
      >
        <View
          role="radiogroup"
          aria-label={t('journal.filter.symptomTitle')}
          style={[styles.chips, styles.sheetChips]}
        >
          {SYMPTOMS.map(symptom => (
            <Chip
              key={symptom}
              label={t(`common.symptoms.${symptom}`)}
              isSelected={symptom === selectedSymptom}
              onPress={() => selectSymptom(symptom)}
            />
          ))}
        </View>
        <Button
          variant="secondary"
          label={t('common.actions.cancel')}
          onPress={closeSheet}
        />
      </BottomSheet>
    </View>
  );
});

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: spacing.md,
  },
  sheetChips: { justifyContent: 'center', paddingVertical: spacing.sm },
});
