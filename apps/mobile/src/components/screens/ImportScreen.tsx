import { splitTexts } from '@notebook/domain/importing/split';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ImportReview, type Proposal } from '@/components/import/ImportReview';
import { ImportSources } from '@/components/import/ImportSources';
import { useLeaveGuard } from '@/components/import/useLeaveGuard';
import { ImportProblem } from '@/services/importing/importProblem';
import type { Material } from '@/services/importing/material';

export function ImportScreen() {
  const navigation = useNavigation();
  const [typed, setTyped] = useState('');
  const [proposal, setProposal] = useState<Proposal>();
  const { mayLeave, release } = useLeaveGuard(proposal !== undefined || typed.trim() !== '');

  function propose(material: Material) {
    const firstPieces = splitTexts(material.texts);
    if (firstPieces.length === 0) throw new ImportProblem('noText');
    setProposal({ material, firstPieces });
  }

  if (!proposal) return <ImportSources typed={typed} onType={setTyped} onRead={propose} />;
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
