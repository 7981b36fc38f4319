import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { RADII, SIZES, SPACING } from '../../constants/layout.constants';
import { useTheme } from '../../contexts/ThemeContext';

interface AccountCardProps {
  email: string;
}

export function AccountCard({ email }: AccountCardProps) {
  const { t } = useTranslation('account');
  const { colors } = useTheme();

  return (
    <Card>
      <View style={styles.row}>
        <View
          aria-hidden
          style={[styles.avatar, { backgroundColor: colors.primaryTint }]}
        >
          <AppText
            variant="sheetTitle"
            color="primary"
            allowFontScaling={false}
          >
            {email.charAt(0).toUpperCase()}
          </AppText>
        </View>
        <View style={styles.texts}>
          <AppText variant="rowTitle">{email}</AppText>
          <AppText variant="metadata">{t('menu.signedIn')}</AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  avatar: {
    width: SIZES.logo,
    height: SIZES.logo,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  texts: { flex: 1 },
});
