import { BIT_STATUSES, type BitStatus } from '@notebook/domain/records/bit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MenuSheet } from '@/components/common/MenuSheet';
import { AddToSetSheet } from '@/components/sets/AddToSetSheet';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Press } from '@/components/ui/Press';
import { useDeleteBits } from '@/hooks/useDeleteBits';
import { useServices } from '@/hooks/useServices';
import { useUndoable } from '@/hooks/useUndoable';
import { CORNER, SPACE, useStyles, type Theme } from '@/theme';
import { BulkLabelSheet } from './BulkLabelSheet';

interface SelectionBarProps {
  bitIds: string[];
  onDeleted: () => void;
}

/** What can be done to many bits at once. */
export function SelectionBar({ bitIds, onDeleted }: SelectionBarProps) {
  const { t } = useTranslation(['library', 'common']);
  const styles = useStyles(makeStyles);
  const { notebook } = useServices();
  const undoable = useUndoable();
  const deleteBits = useDeleteBits();
  const [sheet, setSheet] = useState<'label' | 'status' | 'set' | null>(null);
  const close = () => setSheet(null);
  const count = bitIds.length;

  const mark = (status: BitStatus) =>
    undoable(t('select.marked', { count, status: t(`status.${status}`) }), () =>
      notebook.undoable((tx) => tx.patch('bit', bitIds, { status })),
    );

  function action(name: string, icon: IconName, label: string, onPress: () => void) {
    const tone = count === 0 ? 'quiet' : name === 'delete' ? 'bad' : 'main';
    return (
      <Press
        testID={`selection-${name}`}
        aria-label={label}
        disabled={count === 0}
        onPress={onPress}
        outerStyle={styles.target}
        style={styles.action}
      >
        <Icon name={icon} size={22} tone={tone} />
        <AppText variant="tabLabel" tone={tone} style={styles.label}>
          {label}
        </AppText>
      </Press>
    );
  }

  return (
    <View style={styles.bar}>
      {action('label', 'pricetag-outline', t('select.label'), () => setSheet('label'))}
      {action('status', 'flag-outline', t('select.status'), () => setSheet('status'))}
      {action('set', 'list-outline', t('select.addToSet'), () => setSheet('set'))}
      {action('delete', 'trash-outline', t('common:delete'), async () => {
        if (await deleteBits(bitIds)) onDeleted();
      })}
      {sheet === 'label' && <BulkLabelSheet bitIds={bitIds} onClose={close} />}
      <MenuSheet
        open={sheet === 'status'}
        onClose={close}
        title={t('select.statusTitle', { count })}
        items={BIT_STATUSES.map((status) => ({
          label: t(`status.${status}`),
          onPress: () => mark(status),
        }))}
      />
      <AddToSetSheet open={sheet === 'set'} bitIds={bitIds} onClose={close} />
    </View>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: SPACE.sm,
      borderTopWidth: 1,
      borderTopColor: colors.outline,
      backgroundColor: colors.page,
    },
    target: { flexGrow: 1, minWidth: '25%' },
    action: {
      alignItems: 'center',
      gap: SPACE.xs,
      paddingVertical: SPACE.sm,
      borderRadius: CORNER.field,
    },
    label: { textAlign: 'center' },
  });
