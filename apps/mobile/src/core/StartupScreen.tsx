import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { AppText } from '@/components/ui/AppText';
import { Skeleton } from '@/components/ui/Skeleton';
import type { Startup } from './useStartup';

interface StartupScreenProps {
  startup: Exclude<Startup, { phase: 'ready' }>;
  onReopen: (takeOver: boolean) => void;
}

export function StartupScreen({ startup, onReopen }: StartupScreenProps) {
  const { t } = useTranslation();
  if (startup.phase === 'opening') {
    return (
      <Screen>
        <Skeleton rows={8} />
      </Screen>
    );
  }
  const { failure, detail } = startup;
  const elsewhere = failure === 'openElsewhere';
  return (
    <Screen>
      <EmptyState
        icon={elsewhere ? 'browsers-outline' : 'alert-circle-outline'}
        tone={elsewhere ? 'accent' : 'bad'}
        title={t(`startup.${failure}.title`)}
        body={t(`startup.${failure}.body`)}
        action={{
          label: elsewhere ? t('startup.useHere') : t('retry'),
          onPress: () => onReopen(elsewhere),
        }}
      >
        {failure === 'refused' && (
          <AppText variant="help" tone="quiet" selectable>
            {detail}
          </AppText>
        )}
      </EmptyState>
    </Screen>
  );
}
