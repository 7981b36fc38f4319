import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';

import { GroupedRow } from '../../components/GroupedRow';
import { Icon } from '../../components/Icon';
import { ICON_SIZES } from '../../constants/layout.constants';
import { useOpenLink } from '../../hooks/useOpenLink';

interface LinkRowProps {
  label: string;
  description?: string;
  url: string;
}

export function LinkRow({ url, ...labelProps }: LinkRowProps) {
  const openLink = useOpenLink();

  return (
    <GroupedRow
      {...labelProps}
      role="link"
      onPress={() => void openLink(url)}
      trailing={
        <Icon
          icon={faArrowUpRightFromSquare}
          size={ICON_SIZES.sm}
          color="secondaryText"
        />
      }
    />
  );
}
