import { VERSION_NAME_MAX_CHARS } from '@notebook/domain/versions/versionName';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@/components/common/MenuSheet';
import { PromptSheet } from '@/components/common/PromptSheet';
import { useDeleteVersion } from '@/hooks/useDeleteVersion';
import type { BitOutline, BitSession } from '@/services/editing/bitSession';

interface VersionMenuProps {
  session: BitSession;
  bit: BitOutline;
  open: boolean;
  onClose: () => void;
  onCompare: () => void;
}

export function VersionMenu({ session, bit, open, onClose, onCompare }: VersionMenuProps) {
  const { t } = useTranslation('editor');
  const deleteVersion = useDeleteVersion();
  const [renaming, setRenaming] = useState(false);
  const { shown, versions } = bit;
  const isOnly = versions.length === 1;
  const isTaken = (name: string) =>
    versions.some((other) => other !== shown && other.name.toLowerCase() === name.toLowerCase());
  return (
    <>
      <MenuSheet
        open={open}
        onClose={onClose}
        title={t('versions.spoken', { name: shown.name })}
        subtitle={t('versions.explained')}
        items={[
          {
            label: t('versions.rename'),
            icon: 'pencil-outline',
            testID: 'version-rename',
            onPress: () => setRenaming(true),
          },
          {
            label: t('versions.duplicate'),
            icon: 'copy-outline',
            testID: 'version-duplicate',
            onPress: session.duplicateVersion,
          },
          {
            label: t('compare.title'),
            detail: isOnly ? t('compare.needsTwo') : undefined,
            icon: 'git-compare-outline',
            disabled: isOnly,
            testID: 'version-compare',
            onPress: onCompare,
          },
          {
            label: t('versions.delete'),
            detail: isOnly ? t('versions.keepsOne') : undefined,
            icon: 'trash-outline',
            destructive: true,
            disabled: isOnly,
            testID: 'version-delete',
            onPress: () => void deleteVersion(bit),
          },
        ]}
      />
      <PromptSheet
        open={renaming}
        onClose={() => setRenaming(false)}
        title={t('versions.rename')}
        label={t('versions.name')}
        initialValue={shown.name}
        maxLength={VERSION_NAME_MAX_CHARS}
        validate={(name) => (isTaken(name) ? t('versions.nameTaken') : null)}
        onSubmit={(name) => session.editVersion(shown.id, { name })}
      />
    </>
  );
}
