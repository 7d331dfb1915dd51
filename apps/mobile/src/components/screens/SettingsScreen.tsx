import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/Screen';
import { TabHeader } from '@/components/common/TabHeader';
import { LockSection } from '@/components/lock/LockSection';
import { AppearanceSection } from '@/components/settings/AppearanceSection';
import { ArchiveSection } from '@/components/settings/ArchiveSection';
import { DeviceSection } from '@/components/settings/DeviceSection';
import { NotebookSection } from '@/components/settings/NotebookSection';
import { OfflineSection } from '@/components/settings/OfflineSection';
import { SyncSection } from '@/components/sync/SyncSection';
import { CueSection } from '@/components/stage/CueSection';
import { PrivateCloudSection } from '@/components/transcripts/PrivateCloudSection';

/** In the order shown. */
const SECTIONS = [
  NotebookSection,
  CueSection,
  AppearanceSection,
  SyncSection,
  PrivateCloudSection,
  ArchiveSection,
  LockSection,
  OfflineSection,
  DeviceSection,
];

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen scroll header={<TabHeader title={t('tabs.settings')} />}>
      {SECTIONS.map((Section, index) => (
        <Section key={index} />
      ))}
    </Screen>
  );
}
