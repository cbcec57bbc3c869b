import { ImportFileError } from '../ImportFileError';
import { MAX_SUBMODEL_DEPTH } from '../limits';
import { assertRowCountWithinLimit } from './assertWithinLimits';
import { LAYOUTS } from './layouts';
import type { SourceTable } from './sourceTable';

const INHERITED_COLOR = '16';

const FILE_LINE = /^0 FILE (.+)$/i;
const REFERENCE_LINE = /^1 (\S+)(?: \S+){12} (.+)$/;

/** Matches a line of type 1: a color, a position, a 3 x 3 matrix and a file name. */
export const LDRAW_SIGNATURE = /^[ \t]*1[ \t]+\w+(?:[ \t]+[-+\d.e]+){12}[ \t]+\S/im;

interface Reference {
  lineNumber: number;
  fileName: string;
  color: string;
  quantity: number;
}

/** References by color and file name. */
type Model = Map<string, Reference>;

/** Lists the parts of an LDraw model, with its submodels expanded. */
export function readLdrawSource(text: string): SourceTable {
  const { mainModel, submodels } = splitModels(text);
  const partsByModel = new Map<Model, Model>();
  const ancestors = new Set<Model>();

  function listParts(model: Model): Model {
    const parts: Model = new Map();
    ancestors.add(model);
    for (const reference of model.values()) {
      const submodel = submodels.get(reference.fileName);
      if (!submodel) {
        addReference(parts, reference);
        continue;
      }
      assertCanDescend(ancestors, submodel, reference);
      for (const part of (partsByModel.get(submodel) ?? listParts(submodel)).values()) {
        addReference(parts, {
          ...part,
          color: part.color === INHERITED_COLOR ? reference.color : part.color,
          quantity: part.quantity * reference.quantity,
        });
      }
    }
    ancestors.delete(model);
    partsByModel.set(model, parts);
    return parts;
  }

  return {
    layout: LAYOUTS.ldraw,
    headerCells: ['LDraw file', 'Color', 'Quantity'],
    rows: [...listParts(mainModel).values()].map(({ lineNumber, fileName, color, quantity }) => ({
      lineNumber,
      cells: [fileName, color, String(quantity)],
    })),
  };
}

function splitModels(text: string): { mainModel: Model; submodels: Map<string, Model> } {
  const mainModel: Model = new Map();
  const submodels = new Map<string, Model>();
  let currentModel = mainModel;
  let fileCount = 0;
  let referenceCount = 0;
  for (const [index, rawLine] of text.split('\n').entries()) {
    const line = rawLine.trim().replace(/\s+/g, ' ');
    const [, declaredName] = FILE_LINE.exec(line) ?? [];
    if (declaredName !== undefined) {
      // The first FILE line names the main model, unless references precede it.
      currentModel = fileCount + referenceCount === 0 ? mainModel : new Map<string, Reference>();
      fileCount += 1;
      // An embedded .dat file is the geometry of one part, not a list of parts.
      if (!/\.dat$/i.test(declaredName)) {
        submodels.set(normalizeFileName(declaredName), currentModel);
      }
    } else if (line.startsWith('1 ')) {
      referenceCount += 1;
      assertRowCountWithinLimit(referenceCount);
      addReference(currentModel, parseReference(line, index + 1));
    }
  }
  return { mainModel, submodels };
}

function parseReference(line: string, lineNumber: number): Reference {
  const [, color, fileName] = REFERENCE_LINE.exec(line) ?? [];
  if (color === undefined || fileName === undefined) {
    throw new ImportFileError('damaged_file', 'type 1 line needs 15 fields', lineNumber);
  }
  return { lineNumber, fileName: normalizeFileName(fileName), color, quantity: 1 };
}

function normalizeFileName(fileName: string): string {
  return fileName.toLowerCase().replaceAll('\\', '/');
}

function addReference(model: Model, reference: Reference): void {
  const key = `${reference.color} ${reference.fileName}`;
  const existingReference = model.get(key);
  if (existingReference) {
    existingReference.quantity += reference.quantity;
  } else {
    model.set(key, { ...reference });
    assertRowCountWithinLimit(model.size);
  }
}

function assertCanDescend(ancestors: Set<Model>, submodel: Model, reference: Reference): void {
  if (ancestors.has(submodel)) {
    const message = `submodel "${reference.fileName.slice(0, 100)}" contains itself`;
    throw new ImportFileError('submodel_cycle', message, reference.lineNumber);
  }
  if (ancestors.size > MAX_SUBMODEL_DEPTH) {
    const message = `submodel depth exceeds MAX_SUBMODEL_DEPTH (${MAX_SUBMODEL_DEPTH})`;
    throw new ImportFileError('too_complex', message, reference.lineNumber);
  }
}
