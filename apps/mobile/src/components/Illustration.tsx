import { memoize } from 'es-toolkit';
import { memo } from 'react';
import { parse, SvgAst } from 'react-native-svg';

import {
  ILLUSTRATIONS,
  type IllustrationName,
} from '../constants/illustrations.constants';

// SvgXml would parse the markup again for every list row and pin.
const parseIllustration = memoize((name: IllustrationName) => {
  const { width, height, body } = ILLUSTRATIONS[name];
  return parse(`<svg viewBox="0 0 ${width} ${height}">${body}</svg>`);
});

interface IllustrationProps {
  name: IllustrationName;
  size: number;
}

export const Illustration = memo(function Illustration({
  name,
  size,
}: IllustrationProps) {
  return (
    <SvgAst
      ast={parseIllustration(name)}
      override={{ width: size, height: size }}
    />
  );
});
