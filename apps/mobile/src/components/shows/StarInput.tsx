import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Press } from '@/components/ui/Press';
import { CORNER, SPACE, TARGET_PT } from '@/theme';

const STARS = [1, 2, 3, 4, 5];

interface StarInputProps {
  /** What is being rated. */
  title: string;
  value: number | null;
  onChange: (stars: number | null) => void;
  testID: string;
}

export function StarInput({ title, value, onChange, testID }: StarInputProps) {
  const { t } = useTranslation('shows');
  return (
    <View style={styles.row}>
      <View role="radiogroup" aria-label={t('stars.group', { title })} style={styles.stars}>
        {STARS.map((count) => {
          const lit = count <= (value ?? 0);
          return (
            <Press
              key={count}
              role="radio"
              aria-checked={count === value}
              aria-label={t('stars.count', { count })}
              testID={`${testID}-${count}`}
              onPress={() => onChange(count)}
              style={styles.star}
            >
              <Icon
                name={lit ? 'star' : 'star-outline'}
                size={28}
                tone={lit ? 'accent' : 'quiet'}
              />
            </Press>
          );
        })}
      </View>
      {value !== null && (
        <IconButton
          icon="close"
          label={t('stars.clear', { title })}
          testID={`${testID}-clear`}
          onPress={() => onChange(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', marginStart: -SPACE.sm },
  stars: { flexDirection: 'row' },
  star: {
    width: TARGET_PT,
    height: TARGET_PT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
  },
});
