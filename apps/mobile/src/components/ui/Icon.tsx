import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { View } from 'react-native';
import { useStyles } from '@/theme';
import { inksOf, type Ink } from './ink';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Ink;
  color?: string;
}

/** Decoration only: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'second', color }: IconProps) {
  const inks = useStyles(inksOf);
  // The box keeps its place while the icon font loads.
  return (
    <View aria-hidden style={{ width: size, height: size, justifyContent: 'center' }}>
      <Ionicons name={name} size={size} color={color ?? inks[tone]} />
    </View>
  );
});
