import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from '@/components/ui/Button';

interface StageButtonsProps {
  setId: string;
  /** Both work from the stored set, which is behind the screen until a save succeeds. */
  unsaved: boolean;
  style: StyleProp<ViewStyle>;
}

export function StageButtons({ setId, unsaved, style }: StageButtonsProps) {
  const { t } = useTranslation('stage');
  const navigation = useNavigation();
  function open(screen: 'Practice' | 'Live') {
    // Commits a target that is still being typed.
    Keyboard.dismiss();
    navigation.navigate(screen, { setId });
  }
  return (
    <>
      <Button
        variant="neutral"
        icon="stopwatch-outline"
        label={t('practice.title')}
        disabled={unsaved}
        testID="set-practice"
        onPress={() => open('Practice')}
        style={style}
      />
      <Button
        variant="neutral"
        tone="accent"
        icon="mic"
        label={t('live.open')}
        disabled={unsaved}
        testID="set-live"
        onPress={() => open('Live')}
        style={style}
      />
    </>
  );
}
