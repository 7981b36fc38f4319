import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { FieldError } from '../components/form/FieldError';
import { Notice } from '../components/Notice';

const { announceForAccessibility } = AccessibilityInfo;

beforeEach(() => announceForAccessibility.mockClear());

test('announces a field error', () => {
  render(<FieldError message="End must be after start" />);

  expect(announceForAccessibility).toHaveBeenCalledWith(
    'End must be after start',
  );
});

test('announces a notice of a failure', () => {
  render(<Notice tone="danger" message="Not saved" />);

  expect(announceForAccessibility).toHaveBeenCalledWith('Not saved');
});

test('does not announce an informational notice', () => {
  render(<Notice message="Only you can see this truck" />);

  expect(announceForAccessibility).not.toHaveBeenCalled();
});
