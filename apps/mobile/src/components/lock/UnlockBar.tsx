import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from '@/components/ui/Notice';
import { useLock } from '@/hooks/useLock';
import { SPACE, useStyles, type Theme } from '@/theme';
import { useOwnerCheck } from './useOwnerCheck';

/** Under a show's clocks. It waits to be pressed, since a prompt would cover them. */
export function UnlockBar() {
  const { t } = useTranslation('device');
  const styles = useStyles(makeStyles);
  const { bottom } = useSafeAreaInsets();
  const { trouble, confirm } = useOwnerCheck(useLock().open);
  return (
    <View style={[styles.bar, { paddingBottom: bottom + SPACE.md }]}>
      <Notice
        tone="neutral"
        message={trouble ?? t('lock.setListWaits')}
        action={{ label: t('lock.unlock'), onPress: confirm, testID: 'unlock' }}
      />
    </View>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({ bar: { paddingHorizontal: SPACE.md, backgroundColor: colors.page } });
