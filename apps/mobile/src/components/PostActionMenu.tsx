import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useHideTruckAction } from '../hooks/useHideTruckAction';
import type { NewsFeedItem } from '../types/api.types';
import { ActionMenu } from './ActionMenu';

interface PostActionMenuProps {
  post: NewsFeedItem;
  onClose: () => void;
}

/** What a reader can do with a post. */
export function PostActionMenu({ post, onClose }: PostActionMenuProps) {
  const { t } = useTranslation('news');
  const navigation = useNavigation();
  const hideAction = useHideTruckAction(post.truck);
  const reportAction = {
    label: t('post.report'),
    icon: faFlag,
    onPress: () =>
      navigation.navigate('Report', { targetType: 'news', targetId: post.id }),
  };

  return (
    <ActionMenu
      title={post.truck.name}
      actions={[reportAction, hideAction]}
      onClose={onClose}
    />
  );
}
