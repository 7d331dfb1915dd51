import {
  createNavigatorFactory,
  useNavigationBuilder,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  type StackRouterOptions,
} from '@react-navigation/native';
import {
  NativeStackView,
  type createNativeStackNavigator,
  type NativeStackNavigationEventMap,
  type NativeStackNavigationOptions,
  type NativeStackNavigatorProps,
} from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { EmptyState } from '@/components/common/EmptyState';
import { useIsWide } from '@/hooks/useIsWide';
import { AREAS } from '@/i18n';
import { useStyles, type Theme } from '@/theme';
import { routeNamed } from '../routes';
import { listWidthFor, panesFor } from './panes';
import { TabStackRouter } from './routers';

/** A native stack on a phone. When wide, its first screen stands beside the rest. */
function TabStackNavigator(props: NativeStackNavigatorProps) {
  const { t } = useTranslation(AREAS);
  const styles = useStyles(makeStyles);
  const wide = useIsWide();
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
  const panes = wide ? panesFor(root, top && routeNamed(top.name), width) : 'detail';
  const stack = wide ? { ...state, routes: opened, index: state.index - 1 } : state;
  const listStyles = {
    list: styles.fill,
    both: [styles.list, { width: listWidthFor(width) }],
    detail: styles.hidden,
  };
  const { nothingOpen } = root;

  return render(
    <View style={styles.panes}>
      {wide && <View style={listStyles[panes]}>{view.descriptors[first!.key]!.render()}</View>}
      <View style={panes === 'list' ? styles.hidden : styles.fill}>
        {stack.routes.length > 0 ? (
          <NativeStackView {...view} state={stack} />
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
    hidden: { display: 'none' },
  });
