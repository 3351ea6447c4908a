import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme';

/** Lets a scoped package name wrap after its slash. */
const ZERO_WIDTH_SPACE = '\u200b';

interface LicenseRowProps {
  name: string;
  /** An SPDX identifier. */
  license: string;
  copyright: string;
  /** Undefined for a package without a license file. */
  terms: string | undefined;
}

export function LicenseRow({
  name,
  license,
  copyright,
  terms,
}: LicenseRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Row
          label={name.replace('/', `/${ZERO_WIDTH_SPACE}`)}
          description={license}
        >
          <Chevron size={18} color={colors.textMuted} />
        </Row>
      </Touchable>
      {isExpanded && (
        <View style={styles.details}>
          {copyright !== '' && (
            <AppText variant="footnote">{copyright}</AppText>
          )}
          <AppText variant="footnote" color="textMuted" selectable>
            {terms ?? t('settings.licenses.noText', { license })}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm, paddingBottom: spacing.lg },
});
