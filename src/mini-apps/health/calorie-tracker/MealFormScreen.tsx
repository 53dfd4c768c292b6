import PlusIcon from 'lucide-react-native/icons/plus';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import React, { useState } from 'react';
import { Controller, useFieldArray, useForm } from 'react-hook-form';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { DateRow } from '@/components/DateTimeRows';
import { FieldError } from '@/components/Field';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { FormTextField } from '@/components/TextField';
import { useCommonTranslate } from '@/i18n/common';
import { useServices } from '@/services/services-context';
import { useToday } from '@/services/use-today';
import { AdviceBanner } from '@/templates/ai/AdviceBanner';
import { FormScreen } from '@/templates/tracker/FormScreen';
import { useDeleteWithUndo } from '@/templates/tracker/use-delete-with-undo';
import { api } from './api';
import { useTranslate } from './locales';
import { MealEstimator } from './MealEstimator';
import { NUTRIENTS, sumNutrition } from './nutrition';
import type { MealScreenProps } from './routes';

type ItemValues = Record<keyof Schemas['MealItem'], string>;

const EMPTY_ITEM: ItemValues = {
  name: '',
  kcal: '',
  protein: '',
  carb: '',
  fat: '',
};

function toItemValues({
  name,
  kcal,
  protein,
  carb,
  fat,
}: Schemas['MealItem']): ItemValues {
  return {
    name,
    kcal: String(kcal),
    protein: String(protein),
    carb: String(carb),
    fat: String(fat),
  };
}

export function MealFormScreen({
  route,
}: MealScreenProps<'MealForm'>): React.JSX.Element {
  const { meal } = route.params;
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { clock, cryptography } = useServices();
  const today = useToday();
  const [saveMeal] = api.useSaveMealMutation();
  const deleteMeal = useDeleteWithUndo(
    api.useDeleteMealMutation()[0],
    saveMeal,
  );
  const { data: recentMeals = [] } = api.useListRecentMealsQuery();
  const [isEstimated, setIsEstimated] = useState(false);
  const form = useForm({
    defaultValues: {
      date: meal?.date ?? today,
      items: meal?.items.map(toItemValues) ?? [],
    },
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'items',
    rules: { required: t('itemsRequired') },
  });
  const addItems = (items: Schemas['MealItem'][]): void =>
    append(items.map(toItemValues), { shouldFocus: false });

  const saveValues = (values: {
    date: string;
    items: ItemValues[];
  }): Promise<unknown> => {
    const items = values.items.map(({ name, kcal, protein, carb, fat }) => ({
      name: name.trim(),
      kcal: Number(kcal),
      protein: Number(protein),
      carb: Number(carb),
      fat: Number(fat),
    }));
    const title = items.map(item => item.name).join(' · ');
    return saveMeal({
      id: meal?.id ?? cryptography.generateUuid(),
      createdAt: meal?.createdAt ?? clock.getNow().getTime(),
      date: values.date,
      title,
      items,
      ...sumNutrition(items),
    }).unwrap();
  };

  return (
    <FormScreen
      title={t(meal ? 'edit' : 'new')}
      form={form}
      onSave={saveValues}
      onDelete={meal && (() => deleteMeal(meal))}
    >
      {fields.length === 0 && (
        <MealEstimator
          onEstimate={items => {
            addItems(items);
            setIsEstimated(true);
          }}
        />
      )}
      {isEstimated && <AdviceBanner detail={t('advice')} />}
      {fields.map(({ id }, index) => (
        <Section
          key={id}
          title={t('item', { number: index + 1 })}
          trailing={
            <Button
              variant="inline"
              label={tCommon('remove')}
              onPress={() => remove(index)}
            />
          }
        >
          <FormTextField
            control={control}
            name={`items.${index}.name`}
            rules={{
              validate: text => text.trim() !== '' || t('nameRequired'),
            }}
            label={t('name')}
          />
          <View className="flex-row gap-2">
            {NUTRIENTS.map(name => (
              <View key={name} className="flex-1">
                <FormTextField
                  control={control}
                  name={`items.${index}.${name}`}
                  rules={{ pattern: { value: /^\d*$/, message: '0–9999' } }}
                  label={t(`short.${name}`)}
                  placeholder="0"
                  inputMode="numeric"
                  maxLength={4}
                />
              </View>
            ))}
          </View>
        </Section>
      ))}
      <Button
        variant="secondary"
        icon={PlusIcon}
        label={t('addItem')}
        onPress={() => append(EMPTY_ITEM)}
      />
      <FieldError message={form.formState.errors.items?.root?.message} />
      <RowGroup>
        <Controller
          control={control}
          name="date"
          render={({ field }) => (
            <DateRow
              label={t('date')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </RowGroup>
      {fields.length === 0 && recentMeals.length > 0 && (
        <Section title={t('repeat')}>
          <RowGroup>
            {recentMeals.map(({ id, title, kcal, items }) => (
              <ListRow
                key={id}
                icon={RepeatIcon}
                title={title}
                trailing={`${kcal} kcal`}
                onPress={() => addItems(items)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </FormScreen>
  );
}
