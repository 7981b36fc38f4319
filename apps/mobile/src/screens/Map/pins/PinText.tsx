import { AppText } from '../../../components/AppText';
import {
  TYPOGRAPHY,
  type TextVariant,
} from '../../../constants/typography.constants';

/** A generous mean glyph width of the system fonts, as a fraction of the font size. */
const GLYPH_WIDTH_RATIO = 0.62;

/** A marker needs its size before its content is laid out. */
export function estimateTextWidth(text: string, variant: TextVariant): number {
  return Math.ceil(
    (text.length + 0.5) * TYPOGRAPHY[variant].fontSize * GLYPH_WIDTH_RATIO,
  );
}

interface PinTextProps {
  text: string;
  variant: TextVariant;
  color: string;
}

/** Does not scale, because a marker has a fixed size. The sheet repeats its content. */
export function PinText({ text, variant, color }: PinTextProps) {
  return (
    <AppText
      variant={variant}
      allowFontScaling={false}
      numberOfLines={1}
      isCentered
      style={{ color }}
    >
      {text}
    </AppText>
  );
}
