import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { useTextLimit } from '@/hooks/useTextLimit';
import { CONTROL_HEIGHT_PT, CORNER, SPACE, useStyles, useTheme, type Theme } from '@/theme';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  /** Drawn over the start of the box; a tap on it still lands in the field. */
  leading?: ReactNode;
  trailing?: ReactNode;
  boxStyle?: StyleProp<ViewStyle>;
}

/** A text input in its box, with no label of its own: give it `aria-label`, or use Field. */
export function Input({ invalid, leading, trailing, boxStyle, style, ...rest }: InputProps) {
  const styles = useStyles(makeStyles);
  const { colors, accent, scheme } = useTheme();
  const limit = useTextLimit(rest);
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, boxStyle, focused && styles.focused, invalid && styles.invalid]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        placeholderTextColor={colors.textQuiet}
        selectionColor={accent.fill}
        autoComplete="off"
        keyboardAppearance={scheme}
        aria-invalid={invalid}
        {...rest}
        {...limit}
        onFocus={(event) => {
          setFocused(true);
          rest.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          rest.onBlur?.(event);
        }}
        style={[
          styles.input,
          rest.multiline && styles.multiline,
          !!leading && styles.afterLeading,
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

const makeStyles = ({ colors, accent, type }: Theme) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: CORNER.field,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.card,
    },
    focused: { borderColor: accent.text, boxShadow: `0 0 0 1px ${accent.text}` },
    invalid: { borderColor: colors.bad, boxShadow: `0 0 0 1px ${colors.bad}` },
    leading: { position: 'absolute', start: SPACE.md, pointerEvents: 'none' },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: CONTROL_HEIGHT_PT - 2,
      paddingHorizontal: SPACE.md,
      fontFamily: type.label.fontFamily,
      fontSize: type.label.fontSize,
      color: colors.text,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    afterLeading: { paddingStart: 38 },
    multiline: { minHeight: 96, paddingVertical: SPACE.md, textAlignVertical: 'top' },
  });
