import { groupInstructionFiles } from './instructionDocuments';

it('joins all images into one document at the position of the first', () => {
  const documents = groupInstructionFiles([
    { kind: 'image', storageKey: 'step-1' },
    { kind: 'pdf', storageKey: 'booklet' },
    { kind: 'image', storageKey: 'step-2' },
  ]);

  expect(documents).toEqual([
    { kind: 'images', label: 'Pictures', storageKeys: ['step-1', 'step-2'] },
    { kind: 'pdf', label: 'PDF', storageKey: 'booklet' },
  ]);
});

it('numbers the PDFs when there are several', () => {
  const documents = groupInstructionFiles([
    { kind: 'pdf', storageKey: 'first' },
    { kind: 'pdf', storageKey: 'second' },
  ]);

  expect(documents.map(({ label }) => label)).toEqual(['PDF 1', 'PDF 2']);
});
