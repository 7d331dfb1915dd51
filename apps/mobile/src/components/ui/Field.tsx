import { useId } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { Input, type InputProps } from './Input';

export interface FieldProps extends InputProps {
  label: string;
  hint?: string;
  /** Takes the hint's place. */
  error?: string | null;
  outerStyle?: StyleProp<ViewStyle>;
}

export function Field({ label, hint, error, outerStyle, ...rest }: FieldProps) {
  const noteId = useId();
  const note = error || hint;
  return (
    <View style={[styles.field, outerStyle]}>
      <AppText variant="eyebrow" tone="second">
        {label}
      </AppText>
      <Input
        aria-label={label}
        aria-describedby={note ? noteId : undefined}
        accessibilityHint={note}
        invalid={!!error}
        {...rest}
      />
      {!!note && (
        <AppText
          id={noteId}
          variant="help"
          tone={error ? 'bad' : 'quiet'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
