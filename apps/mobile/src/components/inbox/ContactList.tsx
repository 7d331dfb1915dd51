import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptSheet } from '@/components/common/PromptSheet';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow, type SettingsRowProps } from '@/components/common/SettingsRow';
import { useChoosePlace, useCloud, useSharingStatus } from '@/hooks/useCloud';
import { useServices } from '@/hooks/useServices';
import type { Contact } from '@/services/sharing/addressBook';

interface ContactListProps {
  title?: string;
  /** What a contact's row does. */
  rowOf: (contact: Contact) => Partial<SettingsRowProps>;
  onAdded?: (contact: Contact) => void;
}

/** The people that this device shares with, and the ways to add one. */
export function ContactList({ title, rowOf, onAdded }: ContactListProps) {
  const { t } = useTranslation('inbox');
  const { sharing } = useServices();
  const { contacts } = useSharingStatus();
  const cloud = useCloud();
  const choosePlace = useChoosePlace();
  const [askingEmail, setAskingEmail] = useState(false);
  if (!cloud) return null;

  async function addFolder() {
    const contact = await choosePlace(sharing.addFolder);
    if (contact) onAdded?.(contact);
  }
  return (
    <>
      <SettingsGroup title={title} footnote={t('contacts.footnote')}>
        {contacts
          // A zone that someone shared with the user is no place to share from.
          .filter(({ location }) => location.provider === 'folder' || !location.address)
          .map((contact) => (
            <SettingsRow
              key={contact.id}
              testID="share-contact"
              icon={contact.location.provider === 'folder' ? 'folder-outline' : 'person-outline'}
              label={contact.name}
              {...rowOf(contact)}
            />
          ))}
        {cloud.invitations && (
          <SettingsRow
            icon="person-add-outline"
            label={t('contacts.addAccount')}
            onPress={() => setAskingEmail(true)}
          />
        )}
        <SettingsRow
          testID="share-add-folder"
          icon="add"
          label={t('contacts.addFolder')}
          detail={t(
            cloud.providers.includes('folder') ? 'contacts.folderDetail' : 'contacts.noFolders',
          )}
          disabled={!cloud.providers.includes('folder')}
          onPress={addFolder}
        />
      </SettingsGroup>
      <PromptSheet
        open={askingEmail}
        onClose={() => setAskingEmail(false)}
        title={t('contacts.addAccount')}
        label={t('contacts.email')}
        onSubmit={(email) => sharing.addAccount(email).then(onAdded)}
      />
    </>
  );
}
