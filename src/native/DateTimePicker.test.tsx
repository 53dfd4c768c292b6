import { fireEvent, render, screen } from '@testing-library/react-native';
import React from 'react';
import { Platform } from 'react-native';
import DateTimePicker from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'NativePicker');
jest.mock('@/components/Button', () => ({ Button: 'Button' }));
jest.mock('@/components/Sheet', () => ({ Sheet: 'Sheet' }));
jest.mock('@/i18n/common', () => ({ useCommonTranslate: () => key => key }));
jest.mock('@/i18n/translations', () => ({
  useFormatters: () => ({ locale: 'en-US' }),
}));
jest.mock('@/theme/ThemeProvider', () => ({ useThemeScheme: () => 'light' }));

const SELECTED_DATE = new Date(2027, 1, 3);

it('confirms the selected date at once on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onConfirm = jest.fn();
  await render(
    <DateTimePicker mode="date" value={new Date(0)} onConfirm={onConfirm} />,
  );
  await fireEvent(screen.root, 'valueChange', {}, SELECTED_DATE);
  expect(onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
});
