import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { useAttempt } from '@/hooks/useAttempt';
import { useSyncStatus } from '@/hooks/useCloud';
import { useServices } from '@/hooks/useServices';
import { markKeptSeen, type KeptRecord } from '@/services/db/syncState';
import { useUnseenKeptQuery } from '@/stores/syncApi';
import { SPACE } from '@/theme';
import { WaitingNotice } from './WaitingNotice';

function KeptNotice() {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { notebook } = useServices();
  const attempt = useAttempt();
  const { data: kept = [], refetch } = useUnseenKeptQuery();
  const [first] = kept;
  if (!first) return null;

  const markSeen = (records: KeptRecord[]) =>
    attempt(() => notebook.write((tx) => markKeptSeen(tx, records)).then(refetch));
  const open = () => {
    void markSeen([first]);
    if (first.bitId) navigation.navigate('Bit', { bitId: first.bitId, versionId: first.id });
    else navigation.navigate('Set', { setId: first.id });
  };
  return (
    <Notice
      testID="sync-kept"
      tone="caution"
      icon="git-branch-outline"
      message={t(`kept.${first.kind}`, { count: kept.length })}
      action={{ label: t('kept.open'), onPress: open, testID: 'sync-kept-open' }}
      onDismiss={() => void markSeen(kept)}
      style={styles.notice}
    />
  );
}

/** What sync has to tell, above the Library's capture field. */
export function SyncNotices() {
  const { t } = useTranslation('sync');
  const { sync } = useServices();
  const status = useSyncStatus();
  if (!status.on) return null;
  return (
    <>
      <KeptNotice />
      {!!status.last?.newer && <Notice tone="caution" message={t('newer')} style={styles.notice} />}
      <WaitingNotice status={status} onRetry={sync.retry} style={styles.notice} />
    </>
  );
}

const styles = StyleSheet.create({ notice: { margin: SPACE.sm } });
