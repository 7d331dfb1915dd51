import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';

/** A bit or a room can have hundreds of shows, so they are drawn a few at a time. */
const FIRST_COUNT = 5;
const MORE_COUNT = 50;

interface ShowsGroupProps {
  title: string;
  shows: { id: string; label: string; detail: string; trailing: ReactNode }[];
  testID: string;
  /** Called before a show opens. */
  onLeave?: () => void;
}

/** Shows as rows of a card, the latest first. */
export function ShowsGroup({ title, shows, testID, onLeave }: ShowsGroupProps) {
  const { t } = useTranslation('shows');
  const navigation = useNavigation();
  const [count, setCount] = useState(FIRST_COUNT);
  if (shows.length === 0) return null;
  return (
    <SettingsGroup title={title}>
      {shows.slice(0, count).map(({ id, ...row }) => (
        <SettingsRow
          key={id}
          {...row}
          testID={testID}
          onPress={() => {
            onLeave?.();
            navigation.navigate('Show', { showId: id });
          }}
        />
      ))}
      {shows.length > count && (
        <SettingsRow
          icon="chevron-down"
          label={t('show.earlier', { count: shows.length - count })}
          trailing={null}
          onPress={() => setCount(count + MORE_COUNT)}
        />
      )}
    </SettingsGroup>
  );
}
