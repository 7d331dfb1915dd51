import type { SharedItem } from '@notebook/domain/records/share';
import { totalSeconds } from '@notebook/domain/sets/timeline';
import { openingLine } from '@notebook/domain/text/openingLine';
import { clockText } from '@notebook/domain/time/clockText';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { CORNER, SPACE, useStyles, type Theme } from '@/theme';

interface SharedItemCardProps {
  item: SharedItem;
  children?: ReactNode;
}

const secondsOf = (item: SharedItem) =>
  item.type === 'set'
    ? totalSeconds(item.entries)
    : item.type === 'bit'
      ? item.seconds
      : item.durationMs / 1000;

function Words({ title, body }: { title: string; body: string }) {
  return (
    <>
      {!!title && title !== openingLine(body) && <AppText variant="rowTitle">{title}</AppText>}
      {!!body && (
        <AppText variant="reading" selectable>
          {body}
        </AppText>
      )}
    </>
  );
}

/** Serves the sender's preview and the recipient's view, so that the two cannot differ. */
export function SharedItemCard({ item, children }: SharedItemCardProps) {
  const { t } = useTranslation('inbox');
  const styles = useStyles(makeStyles);
  return (
    <View style={styles.card} testID="shared-item">
      <AppText variant="figures" tone="accent">
        {t(`type.${item.type}`)} · {clockText(secondsOf(item))}
      </AppText>
      <Words title={item.title} body={item.type === 'bit' ? item.body : ''} />
      {item.type === 'set' &&
        item.entries.map((entry, index) => (
          <View key={index} style={styles.entry}>
            <AppText variant="figures" tone="second">
              {index + 1} · {clockText(entry.seconds)}
            </AppText>
            <Words {...entry} />
          </View>
        ))}
      {children}
    </View>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      gap: SPACE.sm,
      padding: SPACE.lg,
      borderRadius: CORNER.card,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.card,
    },
    entry: {
      gap: SPACE.xs,
      paddingTop: SPACE.md,
      borderTopWidth: 1,
      borderColor: colors.separator,
    },
  });
