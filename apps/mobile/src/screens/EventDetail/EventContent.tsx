import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { CoverScreen } from '../../components/CoverScreen';
import { useDependencies } from '../../contexts/DependenciesContext';
import { getEventArtwork } from '../../domain/artwork';
import { buildEventLink } from '../../domain/deepLinks';
import { useEventLabels } from '../../hooks/useEventLabels';
import { useHiddenTruckIds } from '../../hooks/useHiddenTruckIds';
import { useToast } from '../../hooks/useToast';
import type { EventDetail } from '../../types/event.types';
import { AboutSection } from './AboutSection';
import { EventHeading } from './EventHeading';
import { HoursSection } from './HoursSection';
import { LineupSection } from './LineupSection';

export function EventContent({ event, lineup }: EventDetail) {
  const { t } = useTranslation(['events', 'common']);
  const navigation = useNavigation();
  const { shareSheet } = useDependencies();
  const { showErrorToast } = useToast();
  const { formatDateRange } = useEventLabels();
  const hiddenTruckIds = useHiddenTruckIds();
  const visibleLineup = lineup.filter(
    ({ truck }) => !hiddenTruckIds.has(truck.id),
  );

  function handleShare() {
    const message = t('detail.shareMessage', {
      name: event.name,
      dates: formatDateRange(event),
      address: event.address,
      link: buildEventLink(event.id),
    });
    shareSheet.shareText({ title: event.name, message }).catch(showErrorToast);
  }

  function handleReport() {
    navigation.navigate('Report', { targetType: 'event', targetId: event.id });
  }

  return (
    <CoverScreen
      title={event.name}
      artwork={getEventArtwork(event.id)}
      imageUrl={event.imageUrl}
      menuActions={[
        {
          label: t('common:actions.share'),
          icon: faArrowUpFromBracket,
          onPress: handleShare,
        },
        { label: t('detail.report'), icon: faFlag, onPress: handleReport },
      ]}
      summary={<EventHeading event={event} lineup={visibleLineup} />}
      sections={compact([
        { label: t('detail.about'), content: <AboutSection event={event} /> },
        { label: t('detail.hours'), content: <HoursSection event={event} /> },
        event.status !== 'cancelled' && {
          label: t('detail.trucks'),
          content: <LineupSection event={event} lineup={visibleLineup} />,
        },
      ])}
    />
  );
}
