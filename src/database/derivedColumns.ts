import { foldText } from './search/foldText';

interface BoxTextFields {
  name: string;
  shelf: string;
  description: string;
  notes: string;
}

/** Prefixes each number with its digit count, so that "kitchen 2" sorts before "kitchen 10". */
function computeSortKey(foldedName: string): string {
  return foldedName.replace(
    /0*(\d+)/g,
    (_match, digits: string) => String(digits.length).padStart(2, '0') + digits,
  );
}

export function deriveBoxColumns({ name, shelf, description, notes }: BoxTextFields) {
  const searchName = foldText(name);
  return {
    sortKey: computeSortKey(searchName),
    searchName,
    // A search term holds no whitespace, so it cannot match across two fields.
    searchText: foldText([name, shelf, description, notes].join('\n')).trim(),
  };
}

export function deriveLocationColumns({ name }: { name: string }) {
  return { searchText: foldText(name) };
}

export function deriveLabelColumns({ text }: { text: string | null }) {
  return { searchText: foldText(text ?? '') };
}
