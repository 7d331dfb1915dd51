import { isOn } from './switches';

export function registerWidgetTask(): void {
  if (!isOn('widgets')) return;
  void import('react-native-android-widget').then(({ registerWidgetTaskHandler }) =>
    registerWidgetTaskHandler(async (task) =>
      (await import('./widgets.android')).redrawWidget(task),
    ),
  );
}
