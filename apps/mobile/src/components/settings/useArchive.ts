import Constants from 'expo-constants';
import { getDocumentAsync } from 'expo-document-picker';
import { useTranslation } from 'react-i18next';
import { failureCause } from '@/hooks/useAttempt';
import { useConfirm } from '@/hooks/useConfirm';
import { useAppDispatch, useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { useToast } from '@/hooks/useToast';
import type { CheckedArchive } from '@/services/archive/checkArchive';
import { shareFile } from '@/services/device/shareFile';
import {
  archiveAdvanced,
  archiveEnded,
  archiveStarted,
  type ArchiveTask,
} from '@/stores/archiveSlice';
import { importFailureText, newerText, restoredText } from './archiveText';

const loadArchive = () => import('@/services/archive');

/** Exporting and importing, with their questions and messages. Neither rejects. */
export function useArchive() {
  const { t } = useTranslation('archive');
  const services = useServices();
  const dispatch = useAppDispatch();
  const [, changeSettings] = useSettings();
  const confirm = useConfirm();
  const toast = useToast();

  /** Gives the way to report the task's progress. */
  function start(task: ArchiveTask) {
    dispatch(archiveStarted(task));
    let shown = 0;
    return (done: number) => {
      const percent = Math.floor(done * 100);
      if (percent > shown) dispatch(archiveAdvanced((shown = percent)));
    };
  }

  /** The message stays in Settings. The toast reaches a user who has gone elsewhere. */
  function fail(message: string, brief: string) {
    dispatch(archiveEnded(message));
    toast({ tone: 'bad', message: brief });
  }

  /** Says whether a whole archive was handed over. */
  async function exportLibrary(): Promise<boolean> {
    const onProgress = start('exporting');
    try {
      const { exportArchive, packZip } = await loadArchive();
      await services.autosave.flush();
      const appVersion = Constants.expoConfig?.version ?? '';
      const { uri, name, absentMedia } = await exportArchive(services, {
        appVersion,
        packZip,
        onProgress,
      });
      await shareFile({ uri, name, mimeType: 'application/zip' });
      changeSettings({ lastExportAt: services.now() });
      dispatch(archiveEnded(absentMedia > 0 ? t('export.absent', { count: absentMedia }) : null));
      toast({ message: t('export.done') });
      return absentMedia === 0;
    } catch (error) {
      fail(t('export.failed', { cause: failureCause(error) }), t('export.failedBrief'));
      return false;
    }
  }

  async function askAboutNewer(archive: CheckedArchive) {
    if (archive.newer.size === 0) return 'keep';
    let answer: 'keep' | 'cancel' = 'cancel';
    const replace = await confirm({
      title: t('newer.title'),
      message: newerText(archive),
      confirmLabel: t('newer.replace'),
      destructive: true,
      alternative: { label: t('newer.keep'), onChosen: () => (answer = 'keep') },
    });
    return replace ? 'replace' : answer;
  }

  async function importLibrary(): Promise<void> {
    try {
      // Any type: mail and cloud drives often hand a zip over as something else.
      const file = (await getDocumentAsync({ base64: false })).assets?.[0];
      if (!file) return;
      const onChecking = start('checking');
      const { openPickedZip, checkArchive, restoreArchive } = await loadArchive();
      await services.autosave.flush();
      const zip = await openPickedZip(file, services.media);
      try {
        const archive = await checkArchive(services.notebook, zip, onChecking);
        const answer = await askAboutNewer(archive);
        if (answer !== 'cancel') {
          const options = { replaceNewer: answer === 'replace', onProgress: start('restoring') };
          toast({ message: restoredText(await restoreArchive(services, archive, options)) });
        }
      } finally {
        // Working copies that will not go are no failure of the import.
        await zip.close().catch(() => undefined);
      }
      dispatch(archiveEnded(null));
    } catch (error) {
      fail(importFailureText(error), t('import.failedBrief'));
    }
  }

  return { exportLibrary, importLibrary };
}
