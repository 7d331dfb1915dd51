import type { Label } from '@notebook/domain/records/label';
import { clockText } from '@notebook/domain/time/clockText';
import { createContext, useContext, type ComponentProps } from 'react';
import { FactsLine } from '@/components/common/FactsLine';
import { TrackRecordText } from '@/components/common/TrackRecordText';
import { AppText } from '@/components/ui/AppText';
import { ReadingRow } from '@/components/ui/ReadingRow';
import { Tag } from '@/components/ui/Tag';
import { i18n } from '@/i18n';
import { dateText } from '@/i18n/dates';
import type { BitRow } from '@/services/db/bitList';
import { MarkedText } from './MarkedText';

const t = i18n.getFixedT(null, ['library', 'common']);

const SHOWN_LABELS_MAX = 3;

/** The live labels by id, which BitBrowser reads once for all its rows. */
export const LabelsContext = createContext<ReadonlyMap<string, Label>>(new Map());

interface BitListRowProps extends ComponentProps<typeof ReadingRow> {
  row: BitRow;
}

/** A bit in a BitBrowser. `children` join its line of figures and labels. */
export function BitListRow({ row, children, ...rest }: BitListRowProps) {
  const labelsById = useContext(LabelsContext);
  const labels = row.labelIds.flatMap((id) => labelsById.get(id) ?? []);
  const { hit } = row;
  const clock = clockText(row.seconds);
  const figures = [
    row.estimated ? t('row.estimate', { clock }) : clock,
    dateText(row.updatedAt),
    ...(row.status === 'idea' ? [] : [t(`status.${row.status}`)]),
  ];
  const preview = hit?.excerpt?.text ?? row.preview;
  return (
    <ReadingRow {...rest}>
      <MarkedText
        variant="rowTitle"
        tone={row.title === '' || row.status === 'retired' ? 'quiet' : 'main'}
        numberOfLines={2}
        text={row.title || t('common:untitledBit')}
        marks={hit?.titleMarks}
      />
      {preview !== '' && (
        <MarkedText
          variant="preview"
          tone="second"
          numberOfLines={hit?.excerpt ? 2 : 1}
          text={preview}
          marks={hit?.excerpt?.marks}
        />
      )}
      <FactsLine>
        {hit && hit.place.kind !== 'title' && hit.place.kind !== 'body' && (
          <AppText variant="tag" tone="accent">
            {`${t(`place.${hit.place.kind}`, { versionName: '', ...hit.place })} ·`}
          </AppText>
        )}
        <AppText variant="figures" tone="quiet">
          {figures.join(' · ')}
        </AppText>
        {row.record.count > 0 && <TrackRecordText record={row.record} />}
        {labels.slice(0, SHOWN_LABELS_MAX).map(({ name, color }, index) => (
          <Tag key={index} label={name} color={color} />
        ))}
        {labels.length > SHOWN_LABELS_MAX && (
          <Tag
            tone="neutral"
            label={t('row.moreLabels', { count: labels.length - SHOWN_LABELS_MAX })}
          />
        )}
        {children}
      </FactsLine>
    </ReadingRow>
  );
}
