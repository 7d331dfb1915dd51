import { useTranslation } from 'react-i18next';
import { SettingsRow } from '@/components/common/SettingsRow';
import { Sheet } from '@/components/common/Sheet';
import { View } from 'react-native';

const SHORTCUTS = [
  'newBit',
  'capture',
  'saveCapture',
  'search',
  'next',
  'previous',
  'open',
  'leave',
  'help',
] as const;

export function KeysSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('library');
  return (
    <Sheet
      open
      flush
      onClose={onClose}
      title={t('keys.title')}
      subtitle={t('keys.hint')}
      maxWidth={480}
    >
      <View>
        {SHORTCUTS.map((name) => (
          <SettingsRow
            key={name}
            label={t(`keys.action.${name}`)}
            value={t(`keys.press.${name}`)}
          />
        ))}
      </View>
    </Sheet>
  );
}
