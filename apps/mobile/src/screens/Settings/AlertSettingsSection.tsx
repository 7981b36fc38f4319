import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SwitchRow } from '../../components/form/SwitchRow';
import { Notice } from '../../components/Notice';
import { PermissionNotice } from '../../components/PermissionNotice';
import { RowGroup } from '../../components/RowGroup';
import { SPACING } from '../../constants/layout.constants';
import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../hooks/useSettings';
import { QuietHoursFields } from './QuietHoursFields';
import { useNotificationPermission } from './useNotificationPermission';

const DEFAULT_QUIET_HOURS = { quietFrom: '21:00', quietTo: '07:00' };
const NO_QUIET_HOURS = { quietFrom: null, quietTo: null };

export function AlertSettingsSection() {
  const { t } = useTranslation('alerts');
  const { location, settings } = useServices();
  const { updateSettings } = settings;
  const { alertsOn, alertsFavouritesOnly, quietFrom, quietTo, radiusKm } =
    useSettings();
  const permission = useNotificationPermission();
  const ownLocation = location.getOwnLocation();
  const hasQuietHours = quietFrom !== null && quietTo !== null;

  async function handleAlertsChange(isOn: boolean): Promise<void> {
    if (isOn) {
      await permission.requestPermission();
    }
    updateSettings({ alertsOn: isOn });
  }

  const permissionNotice = permission.canRequest ? (
    <Notice
      tone="warning"
      message={t('permissionMissing')}
      action={{ label: t('allow'), onPress: permission.requestPermission }}
    />
  ) : (
    <PermissionNotice message={t('permissionMissing')} />
  );

  return (
    <RowGroup
      title={t('section')}
      footer={t('footer', {
        radiusKm,
        location:
          ownLocation?.kind === 'homeTown'
            ? ownLocation.name
            : t('lastPosition'),
      })}
    >
      <SwitchRow
        icon={faBell}
        accent="orange"
        label={t('title')}
        description={t('description')}
        value={alertsOn}
        onChange={handleAlertsChange}
      />
      {alertsOn && permission.isMissing && (
        <View style={styles.notice}>{permissionNotice}</View>
      )}
      {alertsOn && (
        <SwitchRow
          icon={faHeart}
          accent="red"
          label={t('favouritesOnly')}
          value={alertsFavouritesOnly}
          onChange={isOn => updateSettings({ alertsFavouritesOnly: isOn })}
        />
      )}
      {alertsOn && (
        <SwitchRow
          icon={faMoon}
          accent="purple"
          label={t('quietHours')}
          value={hasQuietHours}
          onChange={isOn =>
            updateSettings(isOn ? DEFAULT_QUIET_HOURS : NO_QUIET_HOURS)
          }
        />
      )}
      {alertsOn && hasQuietHours && (
        <QuietHoursFields quietFrom={quietFrom} quietTo={quietTo} />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: SPACING.md },
});
