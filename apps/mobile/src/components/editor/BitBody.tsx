import { memo, useMemo, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { BitSession } from '@/services/editing/bitSession';
import { CSS_FONTS, useTheme } from '@/theme';
import BodyPage, { type BodyPageHandle } from './page/BodyPage';
import type { PageEvents } from './page/protocol';

interface BitBodyProps extends Omit<PageEvents, 'onWrite'> {
  pageRef: Ref<BodyPageHandle>;
  session: BitSession;
  pageKey: string;
  query: string;
  onShown: () => void;
}

/** The page scrolls itself, and the toolbar stands where the keyboard's own bar would. */
const WEB_VIEW = {
  scrollEnabled: false,
  hideKeyboardAccessoryView: true,
  contentInsetAdjustmentBehavior: 'never',
  automaticallyAdjustContentInsets: false,
  style: { flex: 1 },
} as const;

export const BitBody = memo(function BitBody({ pageRef, session, ...rest }: BitBodyProps) {
  const { t } = useTranslation('editor');
  const { fontScale } = useWindowDimensions();
  const { colors, accent, type, bitFont, scheme } = useTheme();
  const look = useMemo(
    () => ({
      font: CSS_FONTS[bitFont],
      size: `${Number(type.reading.fontSize) * fontScale}px`,
      text: colors.text,
      quiet: colors.textQuiet,
      accent: accent.text,
      highlight: accent.highlight,
      hit: accent.fill,
      onHit: accent.onFill,
      scheme,
    }),
    [accent, bitFont, colors, fontScale, scheme, type],
  );
  return (
    <View style={styles.fill}>
      <BodyPage
        {...rest}
        ref={pageRef}
        look={look}
        label={t('body.label')}
        placeholder={t('body.placeholder')}
        readPage={async () => session.shownPage()}
        onWrite={session.write}
        dom={WEB_VIEW}
      />
    </View>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 } });
