import { AppText } from './AppText';

/** A longer name would fill a small phone's screen at the page title's size. */
const MAX_PAGE_TITLE_LENGTH = 28;

interface RecordTitleProps {
  name: string;
}

/** The heading of a truck's or an event's page. */
export function RecordTitle({ name }: RecordTitleProps) {
  return (
    <AppText
      role="heading"
      variant={name.length > MAX_PAGE_TITLE_LENGTH ? 'sheetTitle' : 'pageTitle'}
    >
      {name}
    </AppText>
  );
}
