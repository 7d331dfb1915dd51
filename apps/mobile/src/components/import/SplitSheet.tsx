import { partsOf } from '@notebook/domain/importing/review';
import { shorten } from '@notebook/domain/text/openingLine';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/common/Sheet';
import { SettingsRow } from '@/components/common/SettingsRow';

const SHOWN_MAX_CHARS = 400;

interface SplitSheetProps {
  body: string;
  onSplit: (at: number) => void;
  onClose: () => void;
}

export function SplitSheet({ body, onSplit, onClose }: SplitSheetProps) {
  const { t } = useTranslation('importing');
  const parts = useMemo(() => partsOf(body), [body]);
  function split(at: number) {
    onClose();
    onSplit(at);
  }
  return (
    <Sheet
      open
      list
      title={t('piece.split')}
      subtitle={t(parts.length > 1 ? 'piece.splitHint' : 'piece.unsplittable')}
      onClose={onClose}
    >
      <FlashList
        data={parts}
        renderItem={({ item: { start, text } }) => (
          <SettingsRow
            label={shorten(text, SHOWN_MAX_CHARS)}
            {...(start > 0 && {
              testID: 'split-here',
              value: t('piece.splitHere'),
              onPress: () => split(start),
            })}
          />
        )}
      />
    </Sheet>
  );
}
