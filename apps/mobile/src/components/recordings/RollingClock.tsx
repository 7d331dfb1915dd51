import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { useServices } from '@/hooks/useServices';
import { timeText } from './recordingText';

const TICK_MS = 500;

export function RollingClock({ since }: { since: number }) {
  const { t } = useTranslation('recordings');
  const { now } = useServices();
  const [elapsedMs, setElapsedMs] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setElapsedMs(Math.max(0, now() - since)), TICK_MS);
    return () => clearInterval(timer);
  }, [now, since]);
  return (
    <AppText role="timer" variant="time" tone="bad" testID="record-elapsed">
      {t('record.rolling', { clock: timeText(elapsedMs) })}
    </AppText>
  );
}
