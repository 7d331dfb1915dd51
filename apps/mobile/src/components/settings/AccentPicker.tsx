import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Press } from '@/components/ui/Press';
import { ACCENTS, CORNER, SPACE, themeFor, useTheme, type AccentName } from '@/theme';

interface AccentPickerProps {
  value: AccentName;
  onChange: (accent: AccentName) => void;
}

export function AccentPicker({ value, onChange }: AccentPickerProps) {
  const { t } = useTranslation('settings');
  const theme = useTheme();
  return (
    <View role="radiogroup" aria-label={t('accent.label')} style={styles.row}>
      {ACCENTS.map((accentName) => {
        const { accent } = themeFor({ ...theme, accentName });
        const chosen = accentName === value;
        return (
          <Press
            key={accentName}
            role="radio"
            aria-checked={chosen}
            aria-label={t(`accent.${accentName}`)}
            onPress={() => onChange(accentName)}
            outerStyle={styles.target}
            style={[
              styles.tile,
              chosen && { backgroundColor: accent.highlight, borderColor: accent.line },
            ]}
          >
            <View style={[styles.swatch, { backgroundColor: accent.fill }]}>
              {chosen && <Icon name="checkmark" size={18} color={accent.onFill} />}
            </View>
            <AppText variant="tabLabel" tone={chosen ? 'main' : 'second'}>
              {t(`accent.${accentName}`)}
            </AppText>
          </Press>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  target: { flexGrow: 1, minWidth: 46 },
  tile: {
    alignItems: 'center',
    gap: 6,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.field,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  swatch: {
    width: 30,
    height: 30,
    borderRadius: CORNER.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
