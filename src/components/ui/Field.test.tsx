import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Field } from './Field';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

function createField(error?: string) {
  return (
    <Field label="Title" error={error}>
      {null}
    </Field>
  );
}

it('announces an error once, when it appears', async () => {
  await render(createField());
  await screen.rerender(createField('Title is too short'));
  await screen.rerender(createField('Title is too short'));
  expect(announce.mock.calls).toEqual([['Title is too short']]);
});
