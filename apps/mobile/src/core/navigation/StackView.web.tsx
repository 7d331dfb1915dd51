import { StyleSheet, View } from 'react-native';
import { OUT_OF_SIGHT } from './outOfSight';
import type * as native from './StackView';

/** The library's own web stack takes covered screens out of the layout, and their scroll with it. */
export const StackView: typeof native.StackView = ({ state, descriptors }) => (
  <View style={styles.fill}>
    {state.routes.map(({ key }, index) => {
      const covered = index !== state.index;
      return (
        <View
          key={key}
          aria-hidden={covered}
          style={[StyleSheet.absoluteFill, covered && OUT_OF_SIGHT]}
        >
          {descriptors[key]!.render()}
        </View>
      );
    })}
  </View>
);

const styles = StyleSheet.create({ fill: { flex: 1 } });
