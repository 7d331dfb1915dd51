import {
  getAppIconName,
  setAlternateAppIcon,
  supportsAlternateIcons,
} from 'expo-alternate-app-icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { SettingsRow } from '@/components/common/SettingsRow';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Press } from '@/components/ui/Press';
import { useAttempt } from '@/hooks/useAttempt';
import { CORNER, SPACE, useTheme } from '@/theme';

/** Named as in config/appIcons.json. The system calls the first one null. */
const ICONS = [
  { name: null, picture: require('../../../assets/icon.png') },
  { name: 'Paper', picture: require('../../../assets/iconPaper.png') },
  { name: 'Curtain', picture: require('../../../assets/iconCurtain.png') },
  { name: 'Spotlight', picture: require('../../../assets/iconSpotlight.png') },
] as const;

/** The system remembers the choice, so it is no setting of ours. */
export function AppIconRow() {
  const { t } = useTranslation('outside');
  const { accent } = useTheme();
  const attempt = useAttempt();
  const [current, setCurrent] = useState<string | null>(getAppIconName);
  if (!supportsAlternateIcons) return null;

  async function choose(name: (typeof ICONS)[number]['name']) {
    if ((await attempt(() => setAlternateAppIcon(name))).ok) setCurrent(name);
  }

  return (
    <SettingsRow label={t('icon.label')}>
      <View role="radiogroup" aria-label={t('icon.label')} style={styles.row}>
        {ICONS.map(({ name, picture }) => {
          const label = t(`icon.${name ?? 'Night'}`);
          const chosen = name === current;
          return (
            <Press
              key={label}
              role="radio"
              aria-checked={chosen}
              aria-label={label}
              onPress={() => void choose(name)}
              outerStyle={styles.target}
              style={[styles.tile, chosen && { backgroundColor: accent.highlight }]}
            >
              <Image source={picture} resizeMethod="resize" style={styles.picture} />
              <View style={styles.caption}>
                {chosen && <Icon name="checkmark" size={14} />}
                <AppText variant="tabLabel" tone={chosen ? 'main' : 'second'}>
                  {label}
                </AppText>
              </View>
            </Press>
          );
        })}
      </View>
    </SettingsRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  target: { flexGrow: 1 },
  tile: { alignItems: 'center', gap: 6, padding: SPACE.sm, borderRadius: CORNER.field },
  picture: { width: 52, height: 52, borderRadius: CORNER.field },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
