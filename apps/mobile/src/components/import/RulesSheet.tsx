import type { SplitRules } from '@notebook/domain/importing/split';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { Sheet } from '@/components/common/Sheet';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Icon } from '@/components/ui/Icon';
import { WorkProgress } from './WorkProgress';

const MARKS = ['dividers', 'numbers', 'headings'] as const;
const SPACINGS = ['twoBlankLines', 'blankLine', 'line', 'never'] as const;

interface RulesSheetProps {
  rules: SplitRules;
  count: number;
  /** How far the text has been split again, while that lasts. */
  share: number | null;
  onChange: (rules: SplitRules) => void;
  onCancel: () => void;
  onClose: () => void;
}

export function RulesSheet({ rules, count, share, onChange, onCancel, onClose }: RulesSheetProps) {
  const { t } = useTranslation('importing');
  return (
    <Sheet
      open
      title={t('review.breaks')}
      subtitle={t('review.count', { count })}
      onClose={onClose}
    >
      {!!share && <WorkProgress label={t('rules.splitting')} share={share} onCancel={onCancel} />}
      <SettingsGroup>
        {MARKS.map((mark) => (
          <SwitchRow
            key={mark}
            testID={`rule-${mark}`}
            label={t(`rules.${mark}`)}
            value={rules[mark]}
            onChange={(on) => onChange({ ...rules, [mark]: on })}
          />
        ))}
      </SettingsGroup>
      <SettingsGroup title={t('rules.spacing')}>
        {SPACINGS.map((spacing) => (
          <SettingsRow
            key={spacing}
            testID={`rule-${spacing}`}
            role="radio"
            aria-checked={spacing === rules.spacing}
            label={t(`rules.${spacing}`)}
            trailing={spacing === rules.spacing ? <Icon name="checkmark" tone="accent" /> : null}
            onPress={() => onChange({ ...rules, spacing })}
          />
        ))}
      </SettingsGroup>
    </Sheet>
  );
}
