import { useTranslation } from 'react-i18next';

import { CoverScreen } from '../../components/CoverScreen';
import { getTruckArtwork } from '../../domain/artwork';
import type { TruckProfile } from '../../domain/truckProfile';
import { MenuSection } from './MenuSection';
import { NewsSection } from './NewsSection';
import { ProfileNotices } from './ProfileNotices';
import { ProfileSummary } from './ProfileSummary';
import { ScheduleSection } from './ScheduleSection';
import { useProfileActions } from './useProfileActions';

interface ProfileContentProps {
  profile: TruckProfile;
  isComplete: boolean;
  hasRefreshFailed: boolean;
  onRetry: () => void;
}

export function ProfileContent({
  profile,
  isComplete,
  hasRefreshFailed,
  onRetry,
}: ProfileContentProps) {
  const { t } = useTranslation('profile');
  const { truck, news } = profile;
  const menuActions = useProfileActions(truck);

  return (
    <CoverScreen
      title={truck.name}
      artwork={getTruckArtwork(truck.categories)}
      imageUrl={truck.coverUrl}
      menuActions={menuActions}
      summary={
        <ProfileSummary truck={truck}>
          <ProfileNotices
            truck={truck}
            hasRefreshFailed={hasRefreshFailed}
            onRetry={onRetry}
          />
        </ProfileSummary>
      }
      sections={[
        {
          label: t('sections.schedule'),
          content: (
            <ScheduleSection
              profile={profile}
              isComplete={isComplete}
              hasRefreshFailed={hasRefreshFailed}
            />
          ),
        },
        { label: t('sections.menu'), content: <MenuSection truck={truck} /> },
        {
          label: t('sections.news'),
          content: <NewsSection truck={truck} posts={news} />,
        },
      ]}
    />
  );
}
