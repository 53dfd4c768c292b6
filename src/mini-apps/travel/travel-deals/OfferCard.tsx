import BedDouble from 'lucide-react-native/icons/bed-double';
import Plane from 'lucide-react-native/icons/plane';
import React from 'react';
import { Pressable, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { IconCircle } from '@/components/IconCircle';
import { Text } from '@/components/Text';
import { useFormatters } from '@/i18n/translations';
import { countDaysBetween } from '@/lib/dates';
import { toMinorUnits } from '@/lib/money';
import { formatWallTime } from '@/lib/wall-clock';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { useTranslate } from './locales';
import { type Flight, type Hotel, isFlight, type Offer } from './offers';

interface OfferText {
  title: string;
  subtitle: string;
  detail: string;
  badge?: string;
}
interface OfferCardProps {
  offer: Offer;
  currency: string;
  onOpen(url: string): void;
}

export function OfferCard({
  offer,
  currency,
  onOpen,
}: OfferCardProps): React.JSX.Element {
  const t = useTranslate();
  const { formatMoney, formatNumber, locale } = useFormatters();
  const formatPrice = (price: string): string =>
    formatMoney(toMinorUnits(price, currency), currency, true);

  const describeFlight = (flight: Flight): OfferText => {
    const [departureDate, departureTime] = flight.departsAt.split(' ');
    const [arrivalDate, arrivalTime] = flight.arrivesAt.split(' ');
    const dayOffset = countDaysBetween(departureDate, arrivalDate);
    const daySuffix =
      dayOffset === 0 ? '' : ` ${dayOffset > 0 ? '+' : ''}${dayOffset}`;
    const duration = t('duration', {
      hours: Math.floor(flight.durationMinutes / 60),
      minutes: flight.durationMinutes % 60,
    });
    return {
      title: `${formatWallTime(departureTime, locale)} – ${formatWallTime(
        arrivalTime,
        locale,
      )}${daySuffix}`,
      subtitle: flight.airlines.join(', '),
      detail: [
        `${flight.origin} – ${flight.destination}`,
        duration,
        flight.stopCount > 0 && t('stops', { count: flight.stopCount }),
      ]
        .filter(Boolean)
        .join(' · '),
      badge: flight.stopCount === 0 ? t('filters.nonstop') : undefined,
    };
  };
  const describeHotel = (hotel: Hotel): OfferText => ({
    title: hotel.name,
    subtitle: hotel.starCount ? t('stars', { count: hotel.starCount }) : '',
    detail: hotel.totalPrice
      ? t('totalPrice', { price: formatPrice(hotel.totalPrice) })
      : '',
    badge: hotel.rating
      ? t('rating', { rating: formatNumber(hotel.rating, 1) })
      : undefined,
  });
  const { title, subtitle, detail, badge } = isFlight(offer)
    ? describeFlight(offer)
    : describeHotel(offer);
  const { url } = offer;

  return (
    <Pressable
      role="button"
      disabled={!url}
      onPress={() => url && onOpen(url)}
      className="gap-3 rounded-card bg-card p-4 active:opacity-60"
    >
      <View className="flex-row items-center gap-3">
        <IconCircle
          icon={isFlight(offer) ? Plane : BedDouble}
          color={CATEGORY_COLORS.travel}
        />
        <View className="flex-1">
          <Text weight="semibold">{title}</Text>
          {!!subtitle && (
            <Text variant="secondary" tone="muted">
              {subtitle}
            </Text>
          )}
        </View>
        <Text variant="subtitle" isNumeric>
          {formatPrice(offer.price)}
        </Text>
      </View>
      <View className="flex-row items-center gap-2">
        <Text variant="secondary" tone="muted" className="flex-1">
          {detail}
        </Text>
        {!url && <Badge label={t('noLink')} />}
        {badge && <Badge tone="success" label={badge} />}
      </View>
    </Pressable>
  );
}
