import {
  createNavigatorFactory,
  useIsFocused,
  useNavigationBuilder,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  type StackRouterOptions,
} from '@react-navigation/native';
import {
  type createNativeStackNavigator,
  type NativeStackNavigationEventMap,
  type NativeStackNavigationOptions,
  type NativeStackNavigatorProps,
} from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { EmptyState } from '@/components/common/EmptyState';
import { useIsWide } from '@/hooks/useIsWide';
import { AREAS } from '@/i18n';
import { useStyles, type Theme } from '@/theme';
import { routeNamed } from '../routes';
import type { Route } from '../routes/route';
import { OUT_OF_SIGHT } from './outOfSight';
import { listWidthFor, panesFor } from './panes';
import { TabStackRouter } from './routers';
import { StackView } from './StackView';

/** A native stack on a phone. When wide, its first screen stands beside the rest. */
function TabStackNavigator(props: NativeStackNavigatorProps) {
  const { t } = useTranslation(AREAS);
  const styles = useStyles(makeStyles);
  const wide = useIsWide();
  const showing = useIsFocused();
  const { width } = useWindowDimensions();
  const { state, render, ...view } = useNavigationBuilder<
    StackNavigationState<ParamListBase>,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(TabStackRouter, props);

  const [first, ...opened] = state.routes;
  const root = routeNamed(first!.name)!;
  const top = opened.at(-1);
  const detail = top && routeNamed(top.name);
  const { fullWidth = detail?.fullWidth }: Pick<Route, 'fullWidth'> = top?.params ?? {};
  const panes = wide ? panesFor(root, detail && { ...detail, fullWidth }, width) : 'detail';
  const stack = wide ? { ...state, routes: opened, index: state.index - 1 } : state;
  const column = [styles.list, { width: listWidthFor(width) }];
  const listStyles = { list: styles.fill, both: column, detail: [column, styles.aside] };
  const { nothingOpen } = root;

  return render(
    <View role="main" style={[styles.panes, !showing && styles.otherTab]}>
      {wide && (
        <View aria-hidden={panes === 'detail'} style={listStyles[panes]}>
          {view.descriptors[first!.key]!.render()}
        </View>
      )}
      <View style={panes === 'list' ? styles.hidden : styles.fill}>
        {stack.routes.length > 0 ? (
          <StackView {...view} state={stack} />
        ) : (
          nothingOpen && (
            <EmptyState
              tone="neutral"
              icon={nothingOpen.icon}
              title={t(nothingOpen.title)}
              body={t(nothingOpen.body)}
            />
          )
        )}
      </View>
    </View>,
  );
}

export const TabStack: ReturnType<typeof createNativeStackNavigator<ParamListBase>> =
  createNavigatorFactory(TabStackNavigator)();

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
    fill: { flex: 1 },
    list: { borderEndWidth: 1, borderColor: colors.outline },
    aside: { position: 'absolute', top: 0, bottom: 0, ...OUT_OF_SIGHT },
    // Phones hide other tabs themselves, and must keep this one drawn under a full-screen route.
    otherTab: Platform.select({ web: OUT_OF_SIGHT, default: {} }),
    hidden: { display: 'none' },
  });
