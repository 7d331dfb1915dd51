import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import type { Transaction } from '@/services/db/transaction';
import { createBooker, createVenue } from '@/services/shows/venues';
import { NamePicker, type NameOption } from './NamePicker';
import { useWrite } from './useWrite';

export const CREATE = { venue: createVenue, booker: createBooker };

interface TiesGroupProps {
  /** The kind that is listed: a venue's bookers, or a booker's venues. */
  kind: 'venue' | 'booker';
  options: NameOption[];
  tie: (tx: Transaction, id: string, tied: boolean) => Promise<void>;
  onOpen: (id: string) => void;
}

export function TiesGroup({ kind, options, tie, onOpen }: TiesGroupProps) {
  const { t } = useTranslation('shows');
  const write = useWrite();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <SettingsGroup title={t(`${kind}.plural`)}>
        {options
          .filter(({ chosen }) => chosen)
          .map(({ id, name, detail }) => (
            <SettingsRow
              key={id}
              label={name}
              detail={detail}
              testID={`tied-${kind}`}
              onPress={() => onOpen(id)}
            />
          ))}
        <SettingsRow
          icon="link-outline"
          label={t(`${kind}.tie`)}
          trailing={null}
          testID={`tie-${kind}`}
          onPress={() => setPicking(true)}
        />
      </SettingsGroup>
      {picking && (
        <NamePicker
          many
          kind={kind}
          options={options}
          onPick={({ id, chosen }) => write((tx) => tie(tx, id, !chosen))}
          onAdd={(name) => write((tx) => tie(tx, CREATE[kind](tx, name), true))}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
