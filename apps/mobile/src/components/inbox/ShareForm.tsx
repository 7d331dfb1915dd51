import type { SharedItem } from '@notebook/domain/records/share';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PushedHeader } from '@/components/common/PushedHeader';
import { Screen } from '@/components/common/Screen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CheckMark } from '@/components/ui/CheckMark';
import { useAttempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import type { Contact } from '@/services/sharing/addressBook';
import { createShare } from '@/services/sharing/shareActions';
import { withOwnClip, type ShareSource } from '@/services/sharing/sharedItem';
import { ShareLimitError } from '@/services/sharing/shareLimits';
import { ContactList } from './ContactList';
import { SharedItemCard } from './SharedItemCard';
import { useOwnName } from './useOwnName';

interface ShareFormProps {
  source: ShareSource;
  item: SharedItem;
  isPitch: boolean;
}

export function ShareForm({ source, item, isPitch }: ShareFormProps) {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const services = useServices();
  const attempt = useAttempt();
  const toast = useToast();
  const ownName = useOwnName();
  const [contact, setContact] = useState<Contact>();
  const [busy, setBusy] = useState(false);
  const verb = isPitch ? 'pitch' : 'share';

  async function queue(to: Contact) {
    if (!(await ownName.settle())) return;
    const shareId = await withOwnClip(services, source, item, (own) =>
      services.sharing.queue((tx) =>
        createShare(tx, { ...source, item: own, isPitch, contact: to }),
      ),
    );
    navigation.dispatch(StackActions.replace('SharedItem', { shareId }));
  }

  async function send(to: Contact) {
    setBusy(true);
    await attempt(() =>
      queue(to).catch((error: unknown) => {
        if (!(error instanceof ShareLimitError)) throw error;
        toast({ tone: 'bad', message: t(`form.limit.${error.limit}`) });
      }),
    );
    setBusy(false);
  }

  const footer = (
    <Button
      testID="share-send"
      variant="filled"
      label={contact ? t(`form.${verb}.send`, { name: contact.name }) : t('form.chooseFirst')}
      disabled={!contact}
      busy={busy}
      onPress={() => contact && send(contact)}
    />
  );
  return (
    <Screen scroll header={<PushedHeader title={t(`form.${verb}.title`)} />} footer={footer}>
      {ownName.field}
      <ContactList
        title={t(`form.${verb}.who`)}
        onAdded={setContact}
        rowOf={(one) => ({
          role: 'radio',
          'aria-checked': one.id === contact?.id,
          trailing: <CheckMark checked={one.id === contact?.id} />,
          onPress: () => setContact(one),
        })}
      />
      <AppText role="heading" aria-level={2} variant="eyebrow" tone="second">
        {t('form.preview')}
      </AppText>
      <SharedItemCard item={item} />
      <AppText variant="help" tone="quiet">
        {t(`form.privacy.${item.type}`)}
      </AppText>
    </Screen>
  );
}
