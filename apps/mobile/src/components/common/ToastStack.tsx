import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Entrance } from '@/components/ui/Entrance';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { TONE_ICONS } from '@/components/ui/Notice';
import { useIsNarrow, useIsWide } from '@/hooks/useIsWide';
import { useLock } from '@/hooks/useLock';
import { useLongAttempt } from '@/hooks/useLongAttempt';
import { useIsTextLarge } from '@/hooks/useTextScale';
import type { ToastRequest } from '@/hooks/useToast';
import { CORNER, SHADOW, SPACE, TARGET_PT, useStyles, useTheme, type Theme } from '@/theme';

export type Toast = ToastRequest & { id: number };

interface ShownToasts {
  toasts: Toast[];
  dismiss: (id: number) => void;
  /** See useToastsAbove. */
  floorPt?: number;
  topLayerId?: string;
}

export const ShownToastsContext = createContext<ShownToasts | null>(null);
/** Registers an open sheet or dialog, and returns the way to leave. */
export const LayersContext = createContext<((id: string) => () => void) | null>(null);

/** Mounted at the root and in every layer. Only the topmost draws, so Undo is always in reach. */
export function ToastStack({ layerId }: { layerId?: string }) {
  const styles = useStyles(makeStyles);
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const isNarrow = useIsNarrow();
  const { cover } = useLock();
  const shown = useContext(ShownToastsContext);
  if (!shown || shown.topLayerId !== layerId) return null;
  // A show runs in front of the lock, and its failures must still be seen.
  const toasts = shown.toasts.filter(({ tone }) => cover === 'open' || tone === 'bad');
  const floorPt = wide || layerId ? undefined : shown.floorPt;
  const place =
    floorPt !== undefined
      ? [styles.across, { bottom: insets.bottom + floorPt + SPACE.sm }]
      : isNarrow && !wide
        ? [styles.across, { top: insets.top + TARGET_PT + SPACE.lg }]
        : [wide && styles.overDetail, { top: insets.top + SPACE.sm }];
  return (
    <View aria-live="polite" style={[styles.stack, place]}>
      {toasts.map((toast) => (
        <ToastCard key={toast.id} toast={toast} onDismiss={() => shown.dismiss(toast.id)} />
      ))}
    </View>
  );
}

function ToastCard({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const attempt = useLongAttempt();
  const isTextLarge = useIsTextLarge();
  const tone = toast.tone ?? 'good';
  const tint = useTheme().tones[tone];
  const action = toast.onUndo ? { label: t('undo'), onPress: toast.onUndo } : toast.action;
  return (
    <Entrance fromY={-28} testID="toast" style={styles.card}>
      <Icon name={TONE_ICONS[tone]} size={18} color={tint.text} />
      <View style={[styles.words, !isTextLarge && styles.beside]}>
        <AppText variant="control" style={styles.message}>
          {toast.message}
        </AppText>
        {action && (
          <Button
            variant="quiet"
            label={action.label}
            testID="toast-action"
            onPress={() => {
              onDismiss();
              void attempt(action.onPress);
            }}
          />
        )}
      </View>
      <IconButton icon="close" label={t('dismiss')} onPress={onDismiss} />
    </Entrance>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    // Clear of the Back button, which is what a thumb most often wants while a toast shows.
    stack: {
      position: 'absolute',
      start: TARGET_PT + SPACE.lg,
      end: TARGET_PT + SPACE.lg,
      zIndex: 10_000,
      alignItems: 'center',
      gap: SPACE.sm,
      pointerEvents: 'box-none',
    },
    // Over the last column's heading, which leaves a set's Undo and a bit's menu in reach.
    overDetail: { start: '45%', alignItems: 'flex-end' },
    across: { start: SPACE.md, end: SPACE.md },
    words: { flexShrink: 1, alignItems: 'flex-start' },
    beside: { flexDirection: 'row', alignItems: 'center' },
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      maxWidth: '100%',
      paddingStart: SPACE.md,
      borderRadius: CORNER.card,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.card,
      boxShadow: SHADOW.toast,
    },
    message: { flexShrink: 1, maxWidth: 420, padding: SPACE.sm },
  });
