import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/common/Sheet';
import { useStrokes } from '@/hooks/useBitSession';
import type { BitSession } from '@/services/editing/bitSession';
import { Ink } from './Ink';

interface DrawingSheetProps {
  session: BitSession;
  versionId: string;
  onClose: () => void;
}

/** A phone has no room to draw beside the text, but shows what was drawn elsewhere. */
export function DrawingSheet({ session, versionId, onClose }: DrawingSheetProps) {
  const { t } = useTranslation('drawing');
  return (
    <Sheet open title={t('title')} onClose={onClose}>
      <Ink strokes={useStrokes(session, versionId)} />
    </Sheet>
  );
}
