import { isBit, type Timeline } from '@notebook/domain/sets/timeline';
import { dayOf } from '@notebook/domain/time/day';
import { skipToken } from '@reduxjs/toolkit/query';
import { createContext, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import { useServices } from '@/hooks/useServices';
import { useVenueHistoryQuery, type VenueHistory } from '@/stores/showsApi';
import { dayText } from './showText';

/** The venue that the open set is for. */
export const SetVenueContext = createContext<VenueHistory | null>(null);

export function useVenueHistory(venueId: string | null): VenueHistory | null {
  const { now } = useServices();
  const [today] = useState(() => dayOf(now()));
  return useVenueHistoryQuery(venueId ? { venueId, today } : skipToken).currentData ?? null;
}

const dayTold = (venue: VenueHistory | null, bitId: string) =>
  venue && Object.hasOwn(venue.lastTold, bitId) ? venue.lastTold[bitId] : undefined;

export function DoneThereTag({ bitId }: { bitId: string }) {
  const { t } = useTranslation('shows');
  const day = dayTold(useContext(SetVenueContext), bitId);
  if (!day) return null;
  const label = t('setVenue.done', { date: dayText(day) });
  return <Tag tone="caution" icon="location" label={label} testID="done-there" />;
}

interface SetVenueNoticeProps {
  timeline: Timeline;
  onChange: () => void;
  style: StyleProp<ViewStyle>;
}

export function SetVenueNotice({ timeline, onChange, style }: SetVenueNoticeProps) {
  const { t } = useTranslation('shows');
  const venue = useContext(SetVenueContext);
  if (!venue) return null;
  const bitIds = new Set(timeline.entries.filter(isBit).map(({ bitId }) => bitId));
  const count = [...bitIds].filter((bitId) => dayTold(venue, bitId)).length;
  const { name } = venue;
  return (
    <Notice
      tone="neutral"
      icon="location-outline"
      message={count > 0 ? t('setVenue.repeats', { name, count }) : t('setVenue.fresh', { name })}
      action={{ label: t('setVenue.change'), onPress: onChange }}
      testID="set-venue-notice"
      style={style}
    />
  );
}
