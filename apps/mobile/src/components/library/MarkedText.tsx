import type { Range } from '@notebook/domain/search/matches';
import { StyleSheet, Text } from 'react-native';
import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { translucent, useStyles, type Theme } from '@/theme';

interface MarkedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  /** In order, and apart. */
  marks?: Range[];
}

export function MarkedText({ text, marks = [], ...rest }: MarkedTextProps) {
  const styles = useStyles(makeStyles);
  return (
    <AppText {...rest}>
      {marks.flatMap(({ start, end }, index) => [
        text.slice(marks[index - 1]?.end ?? 0, start),
        <Text key={index} testID="search-mark" style={styles.mark}>
          {text.slice(start, end)}
        </Text>,
      ])}
      {text.slice(marks.at(-1)?.end ?? 0)}
    </AppText>
  );
}

const makeStyles = ({ accent, colors }: Theme) =>
  StyleSheet.create({
    mark: {
      color: colors.text,
      backgroundColor: translucent(accent.fill, 0.3),
      textDecorationLine: 'underline',
    },
  });
