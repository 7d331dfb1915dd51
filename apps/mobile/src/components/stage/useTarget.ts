import { TARGET_MAX_SEC, TARGET_MIN_SEC } from '@notebook/domain/limits';
import { clockText } from '@notebook/domain/time/clockText';
import { parseLength, type BareUnit } from '@notebook/domain/time/parseLength';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '@/components/ui/Field';
import { FONTS } from '@/theme';

/**
 * A target for one run. It counts as it is typed, because on a phone Start is pressed with the
 * keyboard still up. `take` gives it, or shows what is wrong and gives null.
 */
export function useTarget(suggestedSec: number, bareUnit: BareUnit) {
  const { t } = useTranslation(['common', 'stage']);
  const [typed, setTyped] = useState<string | null>(null);
  const [judged, setJudged] = useState(false);
  const fallbackSec = Math.min(TARGET_MAX_SEC, Math.max(TARGET_MIN_SEC, suggestedSec));
  const value = typed ?? clockText(fallbackSec);
  const parsed = parseLength(value, bareUnit);
  const seconds = parsed.status === 'ok' ? parsed.seconds : null;

  const field: FieldProps = {
    label: t('stage:target'),
    value,
    hint:
      typed !== null && seconds !== null
        ? t('length.understood', { clock: clockText(seconds) })
        : t(`length.hint.${bareUnit}`),
    error: judged && parsed.status !== 'ok' ? t(`length.${parsed.status}`) : null,
    onChangeText(text) {
      setTyped(text);
      setJudged(false);
    },
    onBlur: () => setJudged(true),
    autoCapitalize: 'none',
    autoCorrect: false,
    keyboardType: 'numbers-and-punctuation',
    enterKeyHint: 'done',
    selectTextOnFocus: true,
    style: { fontFamily: FONTS.mono },
  };
  function take() {
    setJudged(true);
    return seconds;
  }
  return { shownSec: seconds ?? fallbackSec, field, take };
}
