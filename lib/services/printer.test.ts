import { moveAsync } from 'expo-file-system/legacy';

import { printer } from './printer';

jest.mock('expo-print', () => ({ printToFileAsync: async () => ({ uri: 'file:///random.pdf' }) }));
jest.mock('expo-file-system/legacy', () => ({
  cacheDirectory: 'file:///cache/',
  deleteAsync: jest.fn(),
  makeDirectoryAsync: jest.fn(),
  moveAsync: jest.fn(),
}));

it('gives the PDF the requested name', async () => {
  const uri = await printer.printToPdf('<p>Inventory</p>', 'inventory.pdf');

  expect(uri).toBe('file:///cache/temporary/inventory.pdf');
  expect(moveAsync).toHaveBeenCalledWith({ from: 'file:///random.pdf', to: uri });
});
