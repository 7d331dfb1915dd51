import { getStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { PushedHeader } from '@/components/common/PushedHeader';
import { Screen } from '@/components/common/Screen';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { ImportProblem } from '@/services/importing/importProblem';
import { pastedMaterial, readFiles } from '@/services/importing/material';
import { pickPhotos, readPhotos, type PhotoSource } from '@/services/importing/photos';
import { propose, type Proposal, type ReadMaterial } from '@/services/importing/proposal';
import { SPACE } from '@/theme';
import { ImportHistory } from './ImportHistory';
import { PagePhotos } from './PagePhotos';
import { problemText } from './problemText';
import { useRecognizer } from './recognizer/useRecognizer';
import { useLongWork } from './useLongWork';
import { WorkProgress } from './WorkProgress';

interface ImportSourcesProps {
  typed: string;
  onType: (text: string) => void;
  onRead: (proposal: Proposal) => void;
}

export function ImportSources({ typed, onType, onRead }: ImportSourcesProps) {
  const { t } = useTranslation('importing');
  const { share, run, cancel } = useLongWork();
  const { recognizer, host } = useRecognizer();
  const [problem, setProblem] = useState<unknown>();
  const [noClipboard, setNoClipboard] = useState(false);
  const [photoUris, setPhotoUris] = useState<string[]>([]);
  const disabled = share !== null;

  async function read(source: ReadMaterial) {
    setProblem(undefined);
    const proposal = await run((progress) => propose(source, progress));
    if (proposal) onRead(proposal);
  }
  const reporting = (action: () => Promise<unknown>) => () => void action().catch(setProblem);

  async function chooseFiles() {
    const { assets } = await getDocumentAsync({ multiple: true, base64: false });
    if (assets?.length) await read((progress) => readFiles(assets, progress));
  }

  async function choosePhotos(source: PhotoSource) {
    const uris = await pickPhotos(source);
    if (uris.length === 0) return;
    setPhotoUris(uris);
    await read((progress) => readPhotos(recognizer, uris, progress)).finally(() =>
      setPhotoUris([]),
    );
  }

  async function paste() {
    const text = await getStringAsync().catch(() => '');
    setNoClipboard(text.trim() === '');
    if (text.trim()) await read(async () => pastedMaterial(text));
  }

  const needsCamera = problem instanceof ImportProblem && problem.problem === 'camera';
  return (
    <Screen
      scroll
      header={<PushedHeader title={t('title')} />}
      footer={disabled && <WorkProgress label={t('reading')} share={share} onCancel={cancel} />}
    >
      <AppText tone="second">{t('intro')}</AppText>
      {problem !== undefined && (
        <Notice
          tone="bad"
          testID="import-problem"
          message={problemText(problem)}
          action={
            needsCamera ? { label: t('openSettings'), onPress: Linking.openSettings } : undefined
          }
        />
      )}
      <PagePhotos uris={photoUris} />
      <SettingsGroup>
        <SettingsRow
          testID="import-file"
          icon="document-text-outline"
          label={t('source.files')}
          detail={t('source.filesDetail')}
          disabled={disabled}
          onPress={reporting(chooseFiles)}
        />
        <SettingsRow
          testID="import-photos"
          icon="images-outline"
          label={t('source.photos')}
          detail={t('source.photosDetail')}
          disabled={disabled}
          onPress={reporting(() => choosePhotos('library'))}
        />
        {Platform.OS !== 'web' && (
          <SettingsRow
            testID="import-camera"
            icon="camera-outline"
            label={t('source.camera')}
            disabled={disabled}
            onPress={reporting(() => choosePhotos('camera'))}
          />
        )}
        <SettingsRow
          testID="import-paste"
          icon="clipboard-outline"
          label={t('source.paste')}
          detail={t('source.pasteDetail')}
          disabled={disabled}
          onPress={reporting(paste)}
        />
      </SettingsGroup>
      <View style={styles.typing}>
        <Field
          testID="import-text"
          multiline
          label={t('source.field')}
          hint={t('source.fieldHint')}
          error={noClipboard && typed === '' ? t('source.noClipboard') : null}
          value={typed}
          onChangeText={onType}
          style={styles.field}
        />
        <Button
          testID="import-preview"
          label={t('source.preview')}
          disabled={disabled || typed.trim() === ''}
          onPress={reporting(() => read(async () => pastedMaterial(typed)))}
        />
      </View>
      <ImportHistory />
      {host}
    </Screen>
  );
}

const styles = StyleSheet.create({
  typing: { gap: SPACE.md },
  field: { minHeight: 120, maxHeight: 200 },
});
