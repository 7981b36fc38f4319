import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '../constants/layout.constants';
import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';

interface RowGroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of rows, with a gutter around each child and a divider between children. */
export function RowGroup({ title, footer, children }: RowGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText role="heading" variant="section">
          {title}
        </AppText>
      )}
      <Card isPadded={false}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            <View style={styles.row}>{row}</View>
          </Fragment>
        ))}
      </Card>
      {footer !== undefined && <AppText variant="metadata">{footer}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  row: { paddingHorizontal: GUTTER },
});
