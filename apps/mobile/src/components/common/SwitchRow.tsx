import { StyleSheet, View } from 'react-native';
import { CORNER, useStyles, type Theme } from '@/theme';
import { SettingsRow, type SettingsRowProps } from './SettingsRow';

interface SwitchRowProps extends Pick<SettingsRowProps, 'label' | 'detail' | 'icon' | 'testID'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so the picture of one at its end takes no focus of its own. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  const styles = useStyles(makeStyles);
  return (
    <SettingsRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const makeStyles = ({ colors, accent }: Theme) =>
  StyleSheet.create({
    track: {
      width: 48,
      padding: 3,
      borderRadius: CORNER.round,
      borderWidth: 1,
      borderColor: colors.textQuiet,
      backgroundColor: colors.chip,
    },
    trackOn: { alignItems: 'flex-end', borderColor: accent.lip, backgroundColor: accent.fill },
    thumb: { width: 20, height: 20, borderRadius: CORNER.round, backgroundColor: colors.textQuiet },
    thumbOn: { backgroundColor: accent.onFill },
  });
