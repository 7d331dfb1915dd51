import type { Share } from '@notebook/domain/records/share';
import { keptIds } from '@notebook/domain/sharing/messages';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useAttempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { answerPitch } from '@/services/sharing/shareActions';
import { SPACE } from '@/theme';

/** Keep and Pass, while a pitch to the user is open. */
export function PitchAnswer({ share }: { share: Share }) {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const { sharing } = useServices();
  const attempt = useAttempt();
  const toast = useToast();
  if (share.direction !== 'in' || share.pitch !== 'open') return null;

  const answer = (outcome: 'kept' | 'passed') =>
    attempt(() => sharing.queue((tx) => answerPitch(tx, share.id, outcome)));
  async function keep() {
    if (!(await answer('kept')).ok) return;
    const onPress = () => navigation.navigate('Bit', { bitId: keptIds(share.id).bitId });
    toast({ message: t('pitch.added', share), action: { label: t('pitch.open'), onPress } });
  }
  return (
    <View style={styles.row}>
      <Button
        variant="neutral"
        label={t('pitch.pass')}
        testID="pitch-pass"
        style={styles.half}
        onPress={() => answer('passed')}
      />
      <Button
        variant="filled"
        label={t('pitch.keep')}
        testID="pitch-keep"
        style={styles.half}
        onPress={keep}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  half: { flex: 1 },
});
