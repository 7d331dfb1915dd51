import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import type { SetRow } from '@/services/sets/readSetRows';
import { SPACE, TARGET_PT } from '@/theme';
import { figuresOf } from './setRows';
import { SetState } from './SetState';

interface SetCardProps {
  row: SetRow;
  onOpen: (setId: string) => void;
  onMenu: (row: SetRow) => void;
}

export function SetCard({ row, onOpen, onMenu }: SetCardProps) {
  const { t } = useTranslation('sets');
  return (
    <View style={styles.card}>
      <ListCard
        title={row.name}
        figures={figuresOf(row)}
        trailing={<View style={styles.roomForMenu} />}
        testID="set-row"
        onPress={() => onOpen(row.id)}
      >
        <SetState totals={row} small />
      </ListCard>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('list.options', { name: row.name })}
        testID="set-row-menu"
        onPress={() => onMenu(row)}
        outerStyle={styles.menu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', paddingBottom: 10 },
  roomForMenu: { width: TARGET_PT - SPACE.lg },
  menu: { position: 'absolute', end: SPACE.xs },
});
