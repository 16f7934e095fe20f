import { posix } from 'node:path';
import { strFromU8 } from 'fflate';
import { Parser } from 'saxen';

// read-excel-file gives a merged cell's text once, and does not say how far it reaches.

const RANGE = /^([A-Z]{1,3})([1-9]\d*):([A-Z]{1,3})([1-9]\d*)$/;

const unprefixed = name => name.slice(name.indexOf(':') + 1);

/** The attributes of each element of one name in a part of the workbook. */
function elementsOf(part, wanted) {
  const found = [];
  const parser = new Parser();
  parser.on('openTag', (name, attributes, decode) => {
    if (unprefixed(name) !== wanted) return;
    const entries = Object.entries(attributes());
    found.push(
      Object.fromEntries(
        entries.map(([key, value]) => [unprefixed(key), decode(value)]),
      ),
    );
  });
  if (part) parser.parse(strFromU8(part));
  return found;
}

const columnOf = letters =>
  [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0) -
  1;

function rangeOf({ ref }) {
  const [, left, top, right, bottom] = RANGE.exec(ref) ?? [];
  if (!left) return [];
  return {
    top: top - 1,
    left: columnOf(left),
    bottom: bottom - 1,
    right: columnOf(right),
  };
}

/** Each worksheet's merged ranges, by its name. They count from 0, and include both ends. */
export function readMerges(parts) {
  const paths = new Map(
    elementsOf(parts['xl/_rels/workbook.xml.rels'], 'Relationship').map(
      ({ Id, Target }) => [Id, posix.resolve('/xl', Target).slice(1)],
    ),
  );
  return new Map(
    elementsOf(parts['xl/workbook.xml'], 'sheet').map(({ name, id }) => [
      name,
      elementsOf(parts[paths.get(id)], 'mergeCell').flatMap(rangeOf),
    ]),
  );
}
