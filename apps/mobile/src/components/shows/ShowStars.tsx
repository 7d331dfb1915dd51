import { meanText } from '@notebook/domain/ratings/trackRecord';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';

/** One night's stars, for a whole show or for one bit in it. */
export function ShowStars({ stars }: { stars: number | null }) {
  const { t } = useTranslation('shows');
  if (stars === null) {
    return (
      <AppText variant="tag" tone="quiet">
        {t('stars.none')}
      </AppText>
    );
  }
  const mean = meanText(stars);
  return (
    <View accessible role="img" aria-label={t('stars.mean', { mean })} style={styles.row}>
      <Icon name="star" size={14} tone="accent" />
      <AppText variant="time" tone="accent">
        {mean}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 3 } });
