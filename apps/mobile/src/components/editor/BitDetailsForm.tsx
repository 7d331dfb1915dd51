import { BODY_MAX_CHARS, TITLE_MAX_CHARS } from '@notebook/domain/limits';
import { BIT_STATUSES } from '@notebook/domain/records/bit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LabelEditor } from '@/components/library/LabelEditor';
import { ShowsOfBit } from '@/components/shows/ShowsOfBit';
import { AppText } from '@/components/ui/AppText';
import { Field } from '@/components/ui/Field';
import { Segmented } from '@/components/ui/Segmented';
import type { BitOutline, BitSession } from '@/services/editing/bitSession';
import { SPACE } from '@/theme';
import { BitLinks, type BitLinksProps } from './BitLinks';
import { GROWS_WITH_TEXT } from './growsWithText';
import { TrackRecordCard } from './TrackRecordCard';

interface BitDetailsFormProps extends Omit<BitLinksProps, 'bitId' | 'setupId'> {
  session: BitSession;
  bit: BitOutline;
}

/** Everything about a bit but its words: beside the text when there is room, else in a sheet. */
export function BitDetailsForm({ session, bit, ...links }: BitDetailsFormProps) {
  const { t } = useTranslation(['editor', 'library']);
  const { status, labelIds, cue, notes, creditedTo, callbackToBitId } = bit.details;
  return (
    <View style={styles.form}>
      {creditedTo !== null && (
        <AppText tone="second">{t('details.credited', { name: creditedTo })}</AppText>
      )}
      <View style={styles.field}>
        <AppText variant="eyebrow" tone="second">
          {t('details.status')}
        </AppText>
        <Segmented
          label={t('details.status')}
          value={status}
          options={BIT_STATUSES.map((value) => ({
            value,
            label: t(`library:status.${value}`),
            testID: `bit-status-${value}`,
          }))}
          onChange={(chosen) => session.editBit({ status: chosen })}
        />
      </View>
      <View style={styles.field}>
        <AppText variant="eyebrow" tone="second">
          {t('details.labels')}
        </AppText>
        <LabelEditor labelIds={labelIds} onChange={(ids) => session.editBit({ labelIds: ids })} />
      </View>
      <Field
        label={t('details.cue')}
        hint={t('details.cueHint')}
        autoCapitalize="characters"
        maxLength={TITLE_MAX_CHARS}
        testID="bit-cue"
        value={cue}
        onChangeText={(text) => session.editBit({ cue: text })}
      />
      <Field
        label={t('details.notes')}
        placeholder={t('details.notesPlaceholder')}
        multiline
        maxLength={BODY_MAX_CHARS}
        testID="bit-notes"
        value={notes}
        onChangeText={(text) => session.editBit({ notes: text })}
        style={GROWS_WITH_TEXT}
      />
      <TrackRecordCard session={session} bit={bit} />
      <ShowsOfBit bitId={session.bitId} onLeave={links.onLeave} />
      <BitLinks bitId={session.bitId} setupId={callbackToBitId} {...links} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACE.xl }, field: { gap: 6 } });
