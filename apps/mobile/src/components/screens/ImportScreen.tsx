import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportReview } from '@/components/import/ImportReview';
import { ImportSources } from '@/components/import/ImportSources';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import type { Proposal } from '@/services/importing/proposal';

export function ImportScreen() {
  const { t } = useTranslation('importing');
  const navigation = useNavigation();
  const [typed, setTyped] = useState('');
  const [proposal, setProposal] = useState<Proposal>();
  const { mayLeave, release } = useLeaveGuard(
    proposal !== undefined || typed.trim() !== '',
    t('discard'),
  );

  if (!proposal) return <ImportSources typed={typed} onType={setTyped} onRead={setProposal} />;
  return (
    <ImportReview
      {...proposal}
      onBack={async () => (await mayLeave()) && setProposal(undefined)}
      onSaved={() => {
        release();
        navigation.navigate('Library');
      }}
    />
  );
}
