import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout.constants';
import { SectionHeader } from '../SectionHeader';

interface FormSectionHeaderProps {
  title: string;
}

export function FormSectionHeader({ title }: FormSectionHeaderProps) {
  return <SectionHeader title={title} style={styles.header} />;
}

const styles = StyleSheet.create({
  // Closer to the fields that follow than to those above.
  header: { marginTop: SPACING.md, marginBottom: -SPACING.xs },
});
