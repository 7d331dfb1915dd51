import type { Role } from 'react-native';

/** Extra keyboard handling for a pressable. Phones need none. */
export const pressKeys: (role: Role, press: () => void) => object | null = () => null;
