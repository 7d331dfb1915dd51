import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RunningStage, type RunningStageProps } from '@/components/stage/RunningStage';
import { useRunningKind } from '@/hooks/useStage';
import { actionToOpen } from './links';
import { OUT_OF_SIGHT } from './outOfSight';

/**
 * A running show or practice lies over the navigator instead of in it. So it is there at every
 * address after a relaunch, and neither Back nor a link can take it away.
 */
export function StageCover({ children }: { children: ReactNode }) {
  const navigation = useContext(NavigationContainerRefContext)!;
  const running = useRunningKind() !== null;

  const open: RunningStageProps['onEnded'] = (screen) => {
    const overTabs = navigation.getRootState()?.index !== 0;
    navigation.dispatch(
      overTabs ? actionToOpen(screen) : CommonActions.navigate(screen.name, screen.params),
    );
  };

  return (
    <View style={styles.fill}>
      <View aria-hidden={running} style={[styles.fill, running && OUT_OF_SIGHT]}>
        {children}
      </View>
      {running && (
        <View style={StyleSheet.absoluteFill}>
          <RunningStage onEnded={open} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
