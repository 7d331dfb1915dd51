import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { PushedHeader } from '@/components/common/PushedHeader';
import { QueryError } from '@/components/common/QueryError';
import { Screen } from '@/components/common/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { Skeleton } from '@/components/ui/Skeleton';
import { useConfirm } from '@/hooks/useConfirm';
import { useServices } from '@/hooks/useServices';
import { useUndoable } from '@/hooks/useUndoable';

export type PageKind = 'show' | 'venue' | 'booker';

export const KIND_ICONS = {
  show: 'star-outline',
  venue: 'location-outline',
  booker: 'person-outline',
} as const;

interface RecordPageProps {
  kind: PageKind;
  id: string;
  name: string;
  /** In place of the kind's own. */
  heading?: string;
  children: ReactNode;
}

/** The frame of a show, a venue or a booker: a form that saves itself, and can go to Trash. */
export function RecordPage({ kind, id, name, heading, children }: RecordPageProps) {
  const { t } = useTranslation('shows');
  const navigation = useNavigation();
  const { notebook } = useServices();
  const confirm = useConfirm();
  const undoable = useUndoable();
  useEffect(() => navigation.setOptions({ title: name }), [navigation, name]);

  async function remove() {
    const accepted = await confirm({
      title: t('deleteTitle', { name }),
      message: t(`${kind}.deleteBody`),
      confirmLabel: t(`${kind}.delete`),
      destructive: true,
    });
    if (!accepted) return;
    const trash = () => notebook.undoable((tx) => tx.patch(kind, [id], { deleted: true }));
    if (await undoable(t('deleted', { name }), trash)) navigation.goBack();
  }

  const header = (
    <PushedHeader title={heading ?? t(`${kind}.title`)}>
      <IconButton
        icon="trash-outline"
        variant="chip"
        label={t(`${kind}.delete`)}
        testID={`${kind}-delete`}
        onPress={remove}
      />
    </PushedHeader>
  );
  return (
    <Screen scroll header={header}>
      {children}
    </Screen>
  );
}

interface MissingPageProps {
  kind: PageKind;
  loading: boolean;
  error: unknown;
  onRetry: () => void;
}

/** Stands in while the record loads, and when it cannot be read or is not there. */
export function MissingPage({ kind, loading, error, onRetry }: MissingPageProps) {
  const { t } = useTranslation('shows');
  function content() {
    if (error) return <QueryError error={error} onRetry={onRetry} />;
    if (loading) return <Skeleton />;
    return <EmptyState icon={KIND_ICONS[kind]} title={t(`${kind}.gone`)} body={t('goneBody')} />;
  }
  return <Screen header={<PushedHeader />}>{content()}</Screen>;
}
