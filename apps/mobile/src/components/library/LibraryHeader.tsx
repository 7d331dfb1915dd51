import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@/components/common/MenuSheet';
import { TabHeader } from '@/components/common/TabHeader';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useAttempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';
import { readMatchingIds, type BitFilter } from '@/services/db/bitList';
import { LabelsSheet } from './LabelsSheet';
import { HAS_SHORTCUTS } from './useLibraryKeys';
import type { useSelection } from './useSelection';

interface LibraryHeaderProps {
  count: ReactNode;
  filter: BitFilter;
  selection: ReturnType<typeof useSelection>;
  onNew: () => void;
  onImport: () => void;
  onShowKeys: () => void;
}

export function LibraryHeader({
  count,
  filter,
  selection,
  onNew,
  onImport,
  onShowKeys,
}: LibraryHeaderProps) {
  const { t } = useTranslation(['library', 'common', 'importing']);
  const { notebook } = useServices();
  const attempt = useAttempt();
  const [sheet, setSheet] = useState<'menu' | 'labels' | null>(null);
  const openMenu = useCallback(() => setSheet('menu'), []);
  const close = () => setSheet(null);
  const { selected, select, stop } = selection;

  async function selectAll() {
    const ids = await attempt(() => notebook.read((db) => readMatchingIds(db, filter)));
    if (ids.ok) select(ids.value);
  }

  if (selected) {
    return (
      <TabHeader title={t('select.count', { count: selected.size })} subtitle={count}>
        <Button
          variant="quiet"
          compact
          testID="select-all"
          label={t('select.all')}
          onPress={selectAll}
        />
        <IconButton
          icon="close"
          variant="chip"
          testID="select-done"
          label={t('select.stop')}
          onPress={stop}
        />
      </TabHeader>
    );
  }
  return (
    <>
      <TabHeader title={t('title')} subtitle={count}>
        <IconButton
          testID="library-more"
          icon="ellipsis-horizontal"
          variant="chip"
          label={t('more')}
          onPress={openMenu}
        />
        <IconButton
          testID="bit-new"
          icon="add"
          variant="outlined"
          label={t('newBit')}
          onPress={onNew}
        />
      </TabHeader>
      {sheet === 'menu' && (
        <MenuSheet
          open
          onClose={close}
          title={t('title')}
          items={[
            {
              label: t('select.start'),
              icon: 'checkbox-outline',
              testID: 'library-select',
              onPress: () => select([]),
            },
            {
              label: t('labels.title'),
              icon: 'pricetags-outline',
              testID: 'library-labels',
              onPress: () => setSheet('labels'),
            },
            {
              label: t('importing:title'),
              icon: 'download-outline',
              testID: 'library-import',
              onPress: onImport,
            },
            HAS_SHORTCUTS && {
              label: t('keys.title'),
              icon: 'keypad-outline',
              onPress: onShowKeys,
            },
          ]}
        />
      )}
      {sheet === 'labels' && <LabelsSheet onClose={close} />}
    </>
  );
}
