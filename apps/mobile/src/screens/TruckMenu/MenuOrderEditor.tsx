import { faArrowDown } from '@fortawesome/free-solid-svg-icons/faArrowDown';
import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/form/FormScreen';
import { useForm } from '../../components/form/useForm';
import { IconButton } from '../../components/IconButton';
import { RowGroup } from '../../components/RowGroup';
import { TruckHeading } from '../../components/TruckHeading';
import { SPACING } from '../../constants/layout.constants';
import { Type } from '../../domain/typebox';
import { useMenuWrites } from '../../hooks/useMenuWrites';
import type { MenuItem, Truck } from '../../types/api.types';

const orderSchema = Type.Object({});

interface MenuOrderEditorProps {
  truck: Truck;
  onClose: () => void;
}

export function MenuOrderEditor({ truck, onClose }: MenuOrderEditorProps) {
  const { t } = useTranslation(['menu', 'common']);
  const { reorderItems } = useMenuWrites(truck.id);
  const form = useForm({
    schema: orderSchema,
    initialValues: { items: truck.menu },
    onSubmit: ({ items }) =>
      reorderItems.mutateAsync(items.map(({ id }) => id)),
    onSaved: onClose,
  });
  const { items } = form.values;

  function moveItem(item: MenuItem, newIndex: number) {
    const movedItems = items.filter(({ id }) => id !== item.id);
    movedItems.splice(newIndex, 0, item);
    form.setValues({ items: movedItems });
  }

  return (
    <FormScreen form={form} submitLabel={t('editor.saveOrder')}>
      <TruckHeading truck={truck}>
        <Button
          label={t('common:actions.cancel')}
          variant="plain"
          isCompact
          onPress={onClose}
        />
      </TruckHeading>
      <RowGroup>
        {items.map((item, index) => (
          <View key={item.id} style={styles.row}>
            <AppText variant="rowTitle" numberOfLines={3} style={styles.name}>
              {item.name}
            </AppText>
            <IconButton
              icon={faArrowUp}
              label={t('editor.moveUp', { name: item.name })}
              variant="tinted"
              isDisabled={index === 0}
              onPress={() => moveItem(item, index - 1)}
            />
            <IconButton
              icon={faArrowDown}
              label={t('editor.moveDown', { name: item.name })}
              variant="tinted"
              isDisabled={index === items.length - 1}
              onPress={() => moveItem(item, index + 1)}
            />
          </View>
        ))}
      </RowGroup>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  name: { flex: 1 },
});
