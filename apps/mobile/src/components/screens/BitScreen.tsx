import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { PushedHeader } from '@/components/common/PushedHeader';
import { QueryError } from '@/components/common/QueryError';
import { Screen } from '@/components/common/Screen';
import { BitEditor } from '@/components/editor/BitEditor';
import { useAttempt } from '@/hooks/useAttempt';
import { useBitSession } from '@/hooks/useBitSession';
import { useServices } from '@/hooks/useServices';
import { restoreFromTrash } from '@/services/db/trash';
import type { RouteParams, ScreenProps } from '@/utils/routeParams';

export function BitScreen({ route: { params } }: ScreenProps<'Bit'>) {
  return <OpenedBit key={params.bitId} {...params} />;
}

function OpenedBit({ bitId, query = '', ...opening }: RouteParams['Bit']) {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const { notebook, autosave } = useServices();
  const attempt = useAttempt();
  const { session, state } = useBitSession(bitId, opening);
  // The screen beneath shows this bit, and should not show it a moment out of date.
  useEffect(() => navigation.addListener('blur', autosave.flush), [autosave, navigation]);

  if (state.phase === 'open') return <BitEditor session={session} bit={state} query={query} />;

  const restore = () => notebook.write((tx) => restoreFromTrash(tx, { kind: 'bit', id: bitId }));
  return (
    <Screen header={<PushedHeader />}>
      {state.phase === 'unreadable' && <QueryError error={state.cause} onRetry={session.reload} />}
      {state.phase === 'missing' && (
        <EmptyState
          icon="help"
          tone="neutral"
          title={t('missing.title')}
          body={t('missing.body')}
          action={{ label: t('missing.library'), onPress: () => navigation.navigate('Library') }}
        />
      )}
      {state.phase === 'inTrash' && (
        <EmptyState
          icon="trash-outline"
          tone="neutral"
          title={t('inTrash.title')}
          body={t('inTrash.body')}
          action={{
            label: t('inTrash.restore'),
            testID: 'bit-restore',
            onPress: () => void attempt(restore),
          }}
        />
      )}
    </Screen>
  );
}
