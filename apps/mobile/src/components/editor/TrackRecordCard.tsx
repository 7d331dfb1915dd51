import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { TrackRecordText } from '@/components/common/TrackRecordText';
import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { useSpansKey } from '@/hooks/useBitSession';
import type { BitOutline, BitSession } from '@/services/editing/bitSession';
import { useBitTrackRecordsQuery } from '@/stores/editorApi';
import { SPACE } from '@/theme';

interface TrackRecordCardProps {
  session: BitSession;
  bit: BitOutline;
}

export function TrackRecordCard({ session, bit }: TrackRecordCardProps) {
  const { t } = useTranslation('editor');
  const { data: records } = useBitTrackRecordsQuery(session.bitId);
  useSpansKey(session, bit.shown.id);

  const line = (id: string, text: string, variant: AppTextProps['variant'], testID: string) => (
    <View key={id} testID={testID} style={styles.line}>
      <AppText variant={variant} style={styles.name}>
        {text}
      </AppText>
      <TrackRecordText record={records?.[id]} />
    </View>
  );

  return (
    <SettingsGroup title={t('record.title')} footnote={t('record.explained')}>
      <View style={styles.block}>
        {line(session.bitId, t('record.bit'), 'control', 'record-bit')}
      </View>
      {bit.versions.map(({ id, name }) => (
        <View key={id} style={styles.block}>
          {line(id, t('versions.spoken', { name }), 'body', 'record-version')}
          {session.writing(id).spans.map((span) => (
            <View key={span.id} style={styles.phrase}>
              {span.alternates.map((it) =>
                line(it.id, it.text || t('alternates.empty'), 'preview', 'record-alternate'),
              )}
            </View>
          ))}
        </View>
      ))}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACE.sm, paddingVertical: SPACE.md, paddingHorizontal: SPACE.lg },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.md },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
  phrase: { gap: SPACE.xs, paddingStart: SPACE.md },
});
