import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Entrance } from '@/components/ui/Entrance';
import { Field } from '@/components/ui/Field';
import type { ConfirmRequest } from '@/hooks/useConfirm';
import { CORNER, SHADOW, SPACE, useStyles, type Theme } from '@/theme';
import { Layer } from './Layer';

interface ConfirmDialogProps {
  request: ConfirmRequest;
  onAnswer: (accepted: boolean) => void;
}

export function ConfirmDialog({ request, onAnswer }: ConfirmDialogProps) {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const [typed, setTyped] = useState('');
  const { typeToConfirm: word, alternative } = request;
  const allowed = word === undefined || typed.trim().toLowerCase() === word.toLowerCase();
  return (
    <Layer label={request.title} onDismiss={() => onAnswer(false)}>
      <View style={styles.centre}>
        <Entrance style={styles.card}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.text}>
            <AppText role="heading" aria-level={2} variant="dialogTitle">
              {request.title}
            </AppText>
            {!!request.message && <AppText tone="second">{request.message}</AppText>}
            {word !== undefined && (
              <Field
                label={t('typeToConfirm', { word })}
                value={typed}
                onChangeText={setTyped}
                autoFocus
                autoCapitalize="characters"
                autoCorrect={false}
                testID="confirm-word"
                outerStyle={styles.field}
              />
            )}
          </ScrollView>
          <View style={styles.buttons}>
            {alternative && (
              <View style={styles.alternative}>
                <Button
                  label={alternative.label}
                  testID="confirm-alternative"
                  variant="filled"
                  onPress={() => {
                    alternative.onChosen();
                    onAnswer(false);
                  }}
                />
              </View>
            )}
            <Button
              variant="neutral"
              label={t('cancel')}
              testID="confirm-cancel"
              onPress={() => onAnswer(false)}
            />
            <Button
              variant={request.destructive ? 'destructive' : 'filled'}
              label={request.confirmLabel}
              disabled={!allowed}
              testID="confirm-accept"
              onPress={() => onAnswer(true)}
            />
          </View>
        </Entrance>
      </View>
    </Layer>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    centre: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: SPACE.xl,
      pointerEvents: 'box-none',
    },
    card: {
      width: '100%',
      maxWidth: 380,
      flexShrink: 1,
      borderRadius: CORNER.dialog,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.card,
      boxShadow: SHADOW.dialog,
    },
    text: { gap: SPACE.sm, padding: SPACE.xl },
    field: { marginTop: SPACE.sm },
    alternative: { width: '100%' },
    buttons: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      gap: SPACE.sm,
      paddingHorizontal: SPACE.xl,
      paddingBottom: SPACE.xl,
    },
  });
