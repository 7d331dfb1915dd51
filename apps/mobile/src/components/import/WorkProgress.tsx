import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACE } from '@/theme';

interface WorkProgressProps {
  label: string;
  share: number;
  onCancel: () => void;
}

export function WorkProgress({ label, share, onCancel }: WorkProgressProps) {
  const { t } = useTranslation();
  return (
    <View testID="import-progress" style={styles.row}>
      <View style={styles.bar}>
        <AppText tone="second">{label}</AppText>
        <ProgressBar label={label} value={share} />
      </View>
      <Button variant="neutral" label={t('cancel')} testID="import-cancel" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  bar: { flex: 1, gap: SPACE.xs },
});
