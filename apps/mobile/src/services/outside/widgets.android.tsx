import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  FlexWidget,
  requestWidgetUpdate,
  TextWidget,
  type HexColor,
  type WidgetTaskHandler,
} from 'react-native-android-widget';
import { i18n } from '@/i18n';
import { CORNER, SPACE, themeFor, type Scheme } from '@/theme';
import { glanceWithoutSet, type Glance } from './glance';
import { captureLink } from './links';

const KEY = 'glance';

// The library walks this tree itself, so it holds no component of ours.
function draw({ title, detail, lines, link }: Glance, scheme: Scheme) {
  const { colors } = themeFor({ scheme, accentName: 'gold', bitFont: 'serif' });
  const line = (text: string, fontSize: number, fontFamily = 'serif') => (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      style={{ fontSize, fontFamily, color: colors.text as HexColor }}
    />
  );
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: link }}
      accessibilityLabel={[title, detail, ...lines].filter(Boolean).join(', ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: lines.length > 0 ? 'flex-start' : 'center',
        padding: SPACE.md,
        borderRadius: CORNER.field,
        backgroundColor: colors.page as HexColor,
      }}
    >
      {[
        line(title, 17),
        ...(detail ? [line(detail, 12, 'monospace')] : []),
        ...lines.map((text) => line(text, 14)),
      ]}
    </FlexWidget>
  );
}

const inBothSchemes = (glance: Glance) => ({
  light: draw(glance, 'light'),
  dark: draw(glance, 'dark'),
});

export async function showGlance(glance: Glance): Promise<void> {
  await AsyncStorage.setItem(KEY, JSON.stringify(glance));
  await requestWidgetUpdate({
    widgetName: 'CurrentSet',
    renderWidget: () => inBothSchemes(glance),
  });
}

/** Answers the launcher while the app is closed, from what was last shown. */
export const redrawWidget: WidgetTaskHandler = async ({ widgetInfo, renderWidget }) => {
  if (widgetInfo.widgetName === 'Capture') {
    const title = i18n.t('outside:recordBit');
    return renderWidget(inBothSchemes({ title, detail: '', lines: [], link: captureLink() }));
  }
  const stored = await AsyncStorage.getItem(KEY);
  renderWidget(inBothSchemes(stored ? JSON.parse(stored) : glanceWithoutSet('noSet')));
};
