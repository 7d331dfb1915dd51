import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { haptic } from '@/services/device/haptics';
import { useStyles, type Theme } from '@/theme';
import { pressKeys } from './pressKeys';

const LIP_PT = 4;
const DROP_PT = 3;
/** Over half the height of anything that can be pressed. */
const WASH_PT = 400;

export interface PressProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => void;
  /** The surface: fill, corner, padding and the layout of its children. */
  style?: StyleProp<ViewStyle>;
  /** The target around the surface: flex, margin, least size. */
  outerStyle?: StyleProp<ViewStyle>;
  /** The colour of the lip that the surface presses down onto. Without one it dims. */
  lip?: string;
  ref?: Ref<View>;
  children?: ReactNode;
}

/** Everything that can be pressed is built on this, so each press gives exactly one haptic. */
export function Press({
  onPress,
  style,
  outerStyle,
  lip,
  role = 'button',
  children,
  ...rest
}: PressProps) {
  const styles = useStyles(makeStyles);
  const borderRadius = StyleSheet.flatten(style)?.borderRadius;
  const corner = borderRadius !== undefined && { borderRadius };
  const press = () => {
    haptic('tap');
    onPress?.();
  };
  return (
    <Pressable
      role={role}
      onPress={press}
      style={[corner, lip !== undefined && styles.roomForLip, outerStyle]}
      {...(rest.disabled ? null : pressKeys(role, press))}
      {...rest}
    >
      {({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => (
        <>
          {lip !== undefined && <View style={[styles.lip, corner, { backgroundColor: lip }]} />}
          <View
            style={[
              style,
              (hovered || pressed) && styles.washed,
              pressed && (lip === undefined ? styles.dimmed : styles.dropped),
            ]}
          >
            {children}
          </View>
        </>
      )}
    </Pressable>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    roomForLip: { paddingBottom: LIP_PT },
    lip: { ...StyleSheet.absoluteFill, top: LIP_PT },
    dropped: { transform: [{ translateY: DROP_PT }] },
    dimmed: { opacity: 0.8 },
    // A shadow, since a view laid over the surface would make its whole list lay out again.
    washed: { boxShadow: `inset 0 0 0 ${WASH_PT}px ${colors.hover}` },
  });
