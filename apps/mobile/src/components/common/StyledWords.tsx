import { styledRuns, type StyledText } from '@notebook/domain/writing/styledRuns';
import { StyleSheet, Text } from 'react-native';
import { useStyles, type Theme } from '@/theme';

/** A bit's words with their formatting and quiet stage directions. Goes inside an `AppText`. */
export function StyledWords({ writing }: { writing: StyledText }) {
  const looks = useStyles(makeStyles);
  return styledRuns(writing).map(({ text, styles }, index) => (
    <Text key={index} style={styles.map((style) => looks[style])}>
      {text}
    </Text>
  ));
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bold: { fontWeight: '700' },
    italic: { fontStyle: 'italic' },
    underline: { textDecorationLine: 'underline' },
    direction: { fontStyle: 'italic', color: colors.textQuiet },
  });
