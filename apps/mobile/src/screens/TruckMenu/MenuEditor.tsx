import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { ActionMenu } from '../../components/ActionMenu';
import { Button } from '../../components/Button';
import { EditFooter } from '../../components/EditFooter';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { MenuItemSummary } from '../../components/MenuItemSummary';
import { RowGroup } from '../../components/RowGroup';
import { Screen, ScrollScreen } from '../../components/Screen';
import { Touchable } from '../../components/Touchable';
import { TruckHeading } from '../../components/TruckHeading';
import { SIZES, SPACING } from '../../constants/layout.constants';
import { MAX_MENU_ITEM_COUNT } from '../../constants/menu.constants';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { MenuItem, Truck } from '../../types/api.types';
import { useMenuItemActions } from './useMenuItemActions';

interface MenuEditorProps {
  truck: Truck;
  onReorder: () => void;
}

export function MenuEditor({ truck, onReorder }: MenuEditorProps) {
  const { t } = useTranslation('menu');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const pullToRefresh = usePullToRefresh();
  const listActions = useMenuItemActions(truck);
  const [selectedItem, setSelectedItem] = useState<MenuItem | null>(null);
  const { id: truckId, menu } = truck;

  return (
    <Screen>
      <ScrollScreen refreshControl={<RefreshControl {...pullToRefresh} />}>
        {menu.length === 0 ? (
          <EmptyState
            illustration="forkAndKnifeWithPlate"
            title={t('editor.emptyTitle')}
            message={t('editor.emptyMessage')}
          />
        ) : (
          <>
            <TruckHeading
              truck={truck}
              metadata={t('editor.dishCount', {
                value: menu.length,
                limit: MAX_MENU_ITEM_COUNT,
              })}
            >
              {menu.length > 1 && (
                <Button
                  label={t('editor.reorder')}
                  variant="secondary"
                  isCompact
                  isDisabled={isOffline}
                  onPress={onReorder}
                />
              )}
            </TruckHeading>
            <RowGroup>
              {menu.map(item => (
                <View key={item.id} style={styles.row}>
                  <Touchable
                    onPress={() =>
                      navigation.navigate('EditMenuItem', { truckId, item })
                    }
                    style={styles.item}
                  >
                    <MenuItemSummary item={item} currency={truck.currency} />
                  </Touchable>
                  <IconButton
                    icon={faEllipsis}
                    label={t('editor.actionsLabel', { name: item.name })}
                    isDisabled={isOffline}
                    onPress={() => setSelectedItem(item)}
                    style={styles.actions}
                  />
                </View>
              ))}
            </RowGroup>
          </>
        )}
      </ScrollScreen>
      <EditFooter
        label={t('editor.add')}
        icon={faPlus}
        isDisabled={menu.length >= MAX_MENU_ITEM_COUNT}
        onPress={() => navigation.navigate('EditMenuItem', { truckId })}
      />
      {selectedItem && (
        <ActionMenu
          title={selectedItem.name}
          actions={listActions(selectedItem)}
          onClose={() => setSelectedItem(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xs },
  item: { flex: 1, minHeight: SIZES.touchTarget, paddingVertical: SPACING.md },
  actions: { marginRight: -SPACING.md },
});
