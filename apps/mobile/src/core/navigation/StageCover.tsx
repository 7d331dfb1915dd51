import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LockScreen } from '@/components/lock/LockScreen';
import { UnlockBar } from '@/components/lock/UnlockBar';
import { RunningStage, type RunningStageProps } from '@/components/stage/RunningStage';
import { LockContext, NO_LOCK, useLock } from '@/hooks/useLock';
import { useRunningKind } from '@/hooks/useStage';
import { ThemeProvider } from '@/theme';
import { actionToOpen } from './links';
import { OUT_OF_SIGHT } from './outOfSight';

/**
 * A running show or practice lies over the navigator instead of in it. So it is there at every
 * address after a relaunch, and neither Back nor a link can take it away. The lock covers
 * both, but a show stays in front of it.
 */
export function StageCover({ children }: { children: ReactNode }) {
  const navigation = useContext(NavigationContainerRefContext)!;
  const kind = useRunningKind();
  const running = kind !== null;
  const isShow = kind === 'show';
  const lock = useLock();
  const locked = lock.cover === 'locked';
  const behindLock = [lock.cover === 'veiled' && styles.veiled, locked && OUT_OF_SIGHT];

  const open: RunningStageProps['onEnded'] = (screen) => {
    const overTabs = navigation.getRootState()?.index !== 0;
    navigation.dispatch(
      overTabs ? actionToOpen(screen) : CommonActions.navigate(screen.name, screen.params),
    );
  };

  return (
    <View style={styles.fill}>
      <View
        aria-hidden={running || locked}
        style={[styles.fill, behindLock, running && OUT_OF_SIGHT]}
      >
        {children}
      </View>
      {running && (
        <View
          role="main"
          aria-hidden={locked && !isShow}
          style={[StyleSheet.absoluteFill, !isShow && behindLock]}
        >
          <LockContext value={isShow ? NO_LOCK : lock}>
            <RunningStage concealed={!lock.wasOpened || lock.isAway} onEnded={open} />
          </LockContext>
          {isShow && !lock.wasOpened && (
            <ThemeProvider scheme="dark">
              <UnlockBar />
            </ThemeProvider>
          )}
        </View>
      )}
      {locked && !isShow && <LockScreen />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, veiled: { opacity: 0 } });
