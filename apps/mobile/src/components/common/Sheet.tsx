import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef, type ReactNode, type Ref, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modalize } from 'react-native-modalize';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useIsWide } from '@/hooks/useIsWide';
import { useDiscardQuestion, useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useIsTextLarge } from '@/hooks/useTextScale';
import { CORNER, SPACE, useStyles, type Theme } from '@/theme';
import { Layer } from './Layer';

const OPEN_MS = 220;
const CLOSE_MS = 140;
const WIDTH_PT = 560;
/** How much of the window a list takes, leaving room for the title and footer. */
const LIST_SHARE = 0.7;

export interface SheetProps {
  open: boolean;
  /** The user has dismissed it: set `open` to false. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Stays in view under the title: a search box, a running total. */
  header?: ReactNode;
  footer?: ReactNode;
  /** A tall, unpadded body that does not scroll, for a FlashList. */
  list?: boolean;
  /** No side padding, for rows that bring their own. */
  flush?: boolean;
  /** It holds typing that only its own button saves, so every other way out asks first. */
  unsaved?: boolean;
  maxWidth?: number;
  children?: ReactNode;
  testID?: string;
}

/** Its content is mounted only while it is open. */
export function Sheet({ open, ...rest }: SheetProps) {
  return open ? <OpenSheet {...rest} /> : null;
}

function OpenSheet(props: Omit<SheetProps, 'open'>) {
  const panel = useRef<Modalize>(null);
  const { unsaved } = props;
  const mayDiscard = useDiscardQuestion();
  async function dismiss() {
    if (!unsaved || (await mayDiscard())) panel.current?.close();
  }
  const navigation = useContext(NavigationContext);
  // A link or the browser's Back can change the screen underneath.
  useEffect(
    () => (unsaved ? undefined : navigation?.addListener('blur', () => panel.current?.close())),
    [navigation, unsaved],
  );
  return (
    <Layer label={props.title} onDismiss={dismiss}>
      <Panel {...props} panel={panel} dismiss={dismiss} />
      {unsaved && navigation && <ScreenGuard />}
    </Layer>
  );
}

function ScreenGuard() {
  useLeaveGuard(true);
  return null;
}

interface PanelProps extends Omit<SheetProps, 'open'> {
  panel: RefObject<Modalize | null>;
  dismiss: () => void;
}

function Panel({
  panel,
  dismiss,
  list,
  flush,
  children,
  maxWidth = WIDTH_PT,
  ...sheet
}: PanelProps) {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const wide = useIsWide();
  const still = useReducedMotion();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  // Modalize calls the handler that it held when closing began, even after unmounting.
  const onClose = useRef<(() => void) | null>(null);
  useEffect(() => {
    onClose.current = sheet.onClose;
    return () => {
      onClose.current = null;
    };
  });
  useEffect(() => panel.current?.open(), [panel]);

  // With large text, a header and footer that stayed in view would leave nothing between them.
  const pinned = !useIsTextLarge() || list;
  const lead = (
    <>
      {!!sheet.subtitle && (
        <AppText tone="second" style={styles.subtitle}>
          {sheet.subtitle}
        </AppText>
      )}
      {sheet.header}
    </>
  );
  const footer = sheet.footer && <View style={styles.footer}>{sheet.footer}</View>;

  const body = list
    ? { customRenderer: <ListBody height={height * LIST_SHARE} content={children} /> }
    : {
        children: (
          <>
            {!pinned && <View style={[styles.header, styles.lead]}>{lead}</View>}
            <View style={flush ? undefined : styles.padded}>{children}</View>
            {!pinned && footer}
          </>
        ),
        scrollViewProps: { keyboardShouldPersistTaps: 'handled' as const },
      };
  return (
    <Modalize
      ref={panel}
      {...body}
      adjustToContentHeight
      disableScrollIfPossible={false}
      avoidKeyboardLikeIOS={false}
      withOverlay={false}
      // Dragging the sheet would fight a list's scrolling, and a mouse selecting text.
      panGestureEnabled={!list && !wide && !sheet.unsaved}
      withHandle={!list && !wide}
      handlePosition="inside"
      openAnimationConfig={{ timing: { duration: still ? 0 : OPEN_MS } }}
      closeAnimationConfig={{ timing: { duration: still ? 0 : CLOSE_MS } }}
      onClosed={() => onClose.current?.()}
      handleStyle={styles.handle}
      childrenStyle={styles.shrinks}
      modalStyle={[styles.panel, wide && styles.floating, { maxWidth }]}
      HeaderComponent={
        <View testID={sheet.testID} style={styles.header}>
          <View style={styles.titleRow}>
            <AppText
              role="heading"
              aria-level={2}
              variant="sheetTitle"
              numberOfLines={3}
              style={styles.title}
            >
              {sheet.title}
            </AppText>
            <IconButton
              icon="close"
              variant="chip"
              label={t('close')}
              testID="sheet-close"
              onPress={dismiss}
            />
          </View>
          {pinned && lead}
        </View>
      }
      FooterComponent={
        <View style={{ paddingBottom: SPACE.lg + insets.bottom }}>{pinned && footer}</View>
      }
    />
  );
}

interface ListBodyProps {
  height: number;
  content: ReactNode;
  ref?: Ref<View>;
}

/** Modalize hands its renderer the props of a scroll view, which a plain view must not get. */
function ListBody({ height, content, ref }: ListBodyProps) {
  return (
    <View ref={ref} collapsable={false} style={{ height, flexShrink: 1 }}>
      {content}
    </View>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    panel: {
      width: '100%',
      flexShrink: 1,
      alignSelf: 'center',
      borderTopLeftRadius: CORNER.sheet,
      borderTopRightRadius: CORNER.sheet,
      backgroundColor: colors.card,
    },
    floating: {
      marginBottom: 'auto',
      borderRadius: CORNER.sheet,
      borderWidth: 1,
      borderColor: colors.outline,
    },
    handle: { width: 38, height: 4, backgroundColor: colors.outline },
    shrinks: { flexGrow: 0, flexShrink: 1, flexBasis: 'auto' },
    header: {
      gap: SPACE.sm,
      paddingTop: SPACE.gutter,
      paddingBottom: SPACE.sm,
      paddingHorizontal: SPACE.gutter,
    },
    titleRow: { flexDirection: 'row', alignItems: 'flex-start', marginEnd: -SPACE.xs },
    title: { flex: 1, paddingTop: 7 },
    subtitle: { marginTop: -SPACE.sm },
    lead: { paddingTop: SPACE.sm },
    padded: { gap: SPACE.lg, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.xs },
    footer: { gap: SPACE.sm, paddingTop: SPACE.md, paddingHorizontal: SPACE.gutter },
  });
