import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '@/theme';

export function PagePhotos({ uris }: { uris: string[] }) {
  const { t } = useTranslation('importing');
  if (uris.length === 0) return null;
  return (
    <View style={styles.pages}>
      {uris.map((uri, index) => (
        <Image
          key={uri}
          accessible
          accessibilityLabel={t('page', { number: index + 1 })}
          source={{ uri }}
          cachePolicy="none"
          style={styles.page}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pages: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  page: { width: 72, height: 96, borderRadius: CORNER.cell },
});
