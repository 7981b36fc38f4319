import { faShareNodes } from '@fortawesome/free-solid-svg-icons/faShareNodes';
import { faGlobe } from '@fortawesome/free-solid-svg-icons/faGlobe';
import { compact } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { COVER_OVERLAP } from '../../components/CoverScreen/CollapsingCover';
import { HeartButton } from '../../components/HeartButton';
import { Icon, type IconDefinition } from '../../components/Icon';
import { RecordTitle } from '../../components/RecordTitle';
import { TruckLogo } from '../../components/TruckLogo';
import { ICON_SIZES, RADII, SPACING } from '../../constants/layout.constants';
import { TYPOGRAPHY } from '../../constants/typography.constants';
import { useTheme } from '../../contexts/ThemeContext';
import { formatPriceLevel } from '../../domain/prices';
import { useFormatter } from '../../hooks/useFormatter';
import type { Truck } from '../../types/api.types';
import { Description } from './Description';

const LOGO_SIZE = 76;

interface ContactProps {
  icon: IconDefinition;
  text: string;
}

/** Selectable text and not a link, since nobody has checked where it leads. */
function Contact({ icon, text }: ContactProps) {
  return (
    <View style={styles.contact}>
      <View style={styles.contactIcon}>
        <Icon icon={icon} size={ICON_SIZES.sm} color="secondaryText" />
      </View>
      <AppText variant="metadata" selectable style={styles.contactText}>
        {text}
      </AppText>
    </View>
  );
}

interface ProfileSummaryProps {
  truck: Truck;
  /** Shown last, such as notices. */
  children: ReactNode;
}

export function ProfileSummary({ truck, children }: ProfileSummaryProps) {
  const { formatCategories } = useFormatter();
  const { colors } = useTheme();
  const facts = compact([
    formatCategories(truck.categories),
    truck.priceLevel && formatPriceLevel(truck.priceLevel, truck.currency),
    truck.paymentNote,
  ]);

  return (
    <View style={styles.summary}>
      <View style={styles.logoRow}>
        <View
          style={[styles.logoFrame, { backgroundColor: colors.background }]}
        >
          <TruckLogo truck={truck} size={LOGO_SIZE} />
        </View>
        <View style={styles.follow}>
          <HeartButton truck={truck} hasLabel />
        </View>
      </View>
      <View>
        <RecordTitle name={truck.name} />
        <AppText variant="metadata">{facts.join(' · ')}</AppText>
      </View>
      {truck.description !== '' && <Description text={truck.description} />}
      {(truck.website !== null || truck.socials.length > 0) && (
        <View style={styles.contacts}>
          {truck.website !== null && (
            <Contact
              icon={faGlobe}
              text={truck.website.replace(/^https:\/\/|\/$/g, '')}
            />
          )}
          {truck.socials.map(handle => (
            <Contact key={handle} icon={faShareNodes} text={handle} />
          ))}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  logoRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
  },
  logoFrame: {
    marginTop: -COVER_OVERLAP,
    marginLeft: -SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.card + SPACING.xs,
  },
  follow: { marginTop: SPACING.sm, marginBottom: -SPACING.xs },
  contacts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    rowGap: SPACING.xs,
  },
  contact: {
    maxWidth: '100%',
    flexDirection: 'row',
    gap: 6,
  },
  contactIcon: {
    height: TYPOGRAPHY.metadata.lineHeight,
    justifyContent: 'center',
  },
  contactText: { flexShrink: 1, minWidth: 0 },
});
