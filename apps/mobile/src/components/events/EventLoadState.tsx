import { useTranslation } from 'react-i18next';

import { hasStatus } from '../../services/api/errors';
import { NotFoundState } from '../NotFoundState';
import { ScrollScreen } from '../Screen';
import {
  ScreenPlaceholder,
  type ScreenPlaceholderProps,
} from '../ScreenPlaceholder';

/** Fills a screen whose event is loading, has failed to load or does not exist. */
export function EventLoadState(props: ScreenPlaceholderProps) {
  const { t } = useTranslation('events');

  return hasStatus(props.error, 404) ? (
    <ScrollScreen>
      <NotFoundState
        title={t('notFound.title')}
        message={t('notFound.message')}
      />
    </ScrollScreen>
  ) : (
    <ScreenPlaceholder {...props} />
  );
}
