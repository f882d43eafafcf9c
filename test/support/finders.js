import {
  isHiddenFromAccessibility,
  screen,
  within,
} from '@testing-library/react-native';
import { Modal } from 'react-native';
import { LINE_MARKS } from './lineMarks';

export const button = name => screen.getByRole('button', { name });

export const dialog = () => screen.UNSAFE_getByType(Modal);

/** The names that a screen reader finds for `pattern`, in order. */
export const labels = pattern =>
  screen
    .queryAllByLabelText(pattern)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);

export const wordsIn = scope =>
  within(scope)
    .queryAllByText(/./)
    .map(text => text.props.children)
    .join('')
    .replace(LINE_MARKS, '');

/** The words shown by whatever a screen reader calls `label`. */
export const wordsAt = label => wordsIn(screen.getByLabelText(label));

/** The views and texts that show a state by nothing but the style class `name`. */
export const styled = (name, scope = screen.UNSAFE_root) =>
  scope
    .findAll(
      ({ type, props }) =>
        ['View', 'Text'].includes(type) &&
        props.className?.split(' ').includes(name),
    )
    .filter(element => !isHiddenFromAccessibility(element));
