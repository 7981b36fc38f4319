import Slider from '@react-native-community/slider';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '../i18n';
import { RadiusSlider } from './RadiusSlider';

function renderSlider() {
  const onChange = jest.fn();
  render(
    <I18nextProvider i18n={createI18n(['en'])}>
      <RadiusSlider radiusKm={10} onChange={onChange} />
    </I18nextProvider>,
  );
  return { onChange, slider: screen.UNSAFE_getByType(Slider) };
}

test('reports a drag once, when it ends', () => {
  const { onChange, slider } = renderSlider();

  fireEvent(slider, 'slidingStart', 10);
  fireEvent(slider, 'valueChange', 12);
  fireEvent(slider, 'slidingComplete', 15);

  expect(onChange.mock.calls).toEqual([[15]]);
});

test('reports an adjustment by a screen reader', () => {
  const { onChange, slider } = renderSlider();

  fireEvent(slider, 'valueChange', 12);

  expect(onChange.mock.calls).toEqual([[12]]);
});
