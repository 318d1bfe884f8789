import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { press } from '../../test/editors';
import { renderScreen } from '../../test/renderScreen';
import { PhotoGrid } from './PhotoGrid';

jest.mock('./Photo', () => ({ Photo: () => null }));

test('any photo can be moved either way, made the main one or removed', async () => {
  let saved;
  function Photos() {
    const [keys, setKeys] = useState([...'abcd']);
    return <PhotoGrid photoKeys={keys} onChange={async (next) => setKeys((saved = next))} />;
  }
  renderScreen(<Photos />);

  for (const [photo, action, order] of [
    [1, 'Move later', 'bacd'],
    [4, 'Move earlier', 'badc'],
    [3, 'Make main photo', 'dbac'],
    [2, 'Remove photo', 'dac'],
  ]) {
    await press(`Edit photo ${photo}`);
    await press(action);
    expect(saved.join('')).toBe(order);
  }

  await press('Edit photo 1');
  expect(screen.queryByLabelText(/Move earlier|Make main/)).toBeNull();
  await press('Edit photo 3');
  expect(screen.queryByLabelText('Move later')).toBeNull();
});
