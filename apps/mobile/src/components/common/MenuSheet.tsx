import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { SettingsRow } from './SettingsRow';
import { Sheet, type SheetProps } from './Sheet';

interface MenuItem {
  label: string;
  onPress: () => void;
  detail?: string;
  icon?: IconName;
  /** Given, the item is one of a set of choices. */
  selected?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  testID?: string;
}

interface MenuSheetProps extends Pick<SheetProps, 'open' | 'onClose' | 'title' | 'subtitle'> {
  /** Falsy items are left out. */
  items: (MenuItem | false | null | undefined)[];
}

/** Closes, then runs the chosen item. */
export function MenuSheet({ items, ...sheet }: MenuSheetProps) {
  return (
    <Sheet {...sheet} flush maxWidth={460}>
      <View>
        {items
          .filter((item) => !!item)
          .map(({ selected, onPress, ...item }, index) => (
            <SettingsRow
              key={index}
              {...item}
              role={selected === undefined ? 'button' : 'radio'}
              aria-checked={selected}
              trailing={selected ? <Icon name="checkmark" tone="accent" /> : null}
              onPress={() => {
                sheet.onClose();
                onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}
