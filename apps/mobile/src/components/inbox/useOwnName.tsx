import { PERSON_MAX_CHARS } from '@notebook/domain/records/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/ui/Field';
import { useSharingStatus } from '@/hooks/useCloud';
import { useServices } from '@/hooks/useServices';

/** Asks for the user's display name the first time that something is sent under it. */
export function useOwnName() {
  const { t } = useTranslation('inbox');
  const { sharing } = useServices();
  const { ownName } = useSharingStatus();
  const [typed, setTyped] = useState('');
  const [isMissing, setIsMissing] = useState(false);
  return {
    field: !ownName && (
      <Field
        testID="share-own-name"
        label={t('ownName.label')}
        hint={t('ownName.hint')}
        error={isMissing && !typed.trim() ? t('ownName.missing') : null}
        value={typed}
        onChangeText={setTyped}
        maxLength={PERSON_MAX_CHARS}
        autoComplete="name"
      />
    ),
    /** The name, stored by now, or empty while the field still lacks one. */
    async settle() {
      const name = ownName || typed.trim();
      setIsMissing(!name);
      if (name && !ownName) await sharing.setOwnName(name);
      return name;
    },
  };
}
