// Converts assets/plants/*.svg into flat lists of paths, so that the app parses no SVG at run time.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const SOURCE_DIRECTORY = new URL('../assets/plants/', import.meta.url);
const OUTPUT_FILE = new URL('../src/components/Plant/plantArtwork.generated.ts', import.meta.url);
const IDENTITY_MATRIX = [1, 0, 0, 1, 0, 0];
// Every drawing starts with its shadow and soil. The pot is two paths and the only <rect>.
const GROUND_SHAPE_COUNT = 2;
const POT_PATH_COUNT = 2;

function multiplyMatrices([a, b, c, d, e, f], [g, h, i, j, k, l]) {
  return [
    a * g + c * h,
    b * g + d * h,
    a * i + c * j,
    b * i + d * j,
    a * k + c * l + e,
    b * k + d * l + f,
  ];
}

function createMatrix(operation, [first, second]) {
  const radians = (first * Math.PI) / 180;
  switch (operation) {
    case 'translate':
      return [1, 0, 0, 1, first, second ?? 0];
    case 'scale':
      return [first, 0, 0, second ?? first, 0, 0];
    case 'rotate':
      if (second !== undefined) {
        throw new Error('Unsupported transform: rotate with a center point');
      }
      return [Math.cos(radians), Math.sin(radians), -Math.sin(radians), Math.cos(radians), 0, 0];
    default:
      throw new Error(`Unsupported transform: ${operation}`);
  }
}

function applyTransform(matrix, transform = '') {
  return [...transform.matchAll(/(\w+)\(([^)]*)\)/g)]
    .map(([, operation, values]) => createMatrix(operation, values.split(/[ ,]+/).map(Number)))
    .reduce(multiplyMatrices, matrix);
}

function getPathData(tag, attributes) {
  const { cx = 0, cy = 0, r, rx = r, ry = rx, x, y, width, height } = attributes;
  const arc = (dx, dy) => `a${rx} ${ry} 0 0 1 ${dx} ${dy}`;
  switch (tag) {
    case 'path':
      return attributes.d;
    case 'circle':
    case 'ellipse':
      return `M${cx} ${cy}m${-rx} 0${arc(2 * rx, 0)}${arc(-2 * rx, 0)}Z`;
    case 'rect': {
      const [dx, dy] = [width - 2 * rx, height - 2 * ry];
      return `M${x} ${y}m${rx} 0h${dx}${arc(rx, ry)}v${dy}${arc(-rx, ry)}h${-dx}${arc(-rx, -ry)}v${-dy}${arc(rx, -ry)}Z`;
    }
    default:
      throw new Error(`Unsupported element: <${tag}>`);
  }
}

function createPath(tag, attributes, matrix) {
  const transform = matrix.map((value) => Number(value.toFixed(3)));
  return {
    d: getPathData(tag, attributes),
    fill: attributes.fill,
    opacity: attributes.opacity && Number(attributes.opacity),
    stroke: attributes.stroke,
    strokeWidth: attributes['stroke-width'] && Number(attributes['stroke-width']),
    strokeLinecap: attributes['stroke-linecap'],
    transform: transform.join() === IDENTITY_MATRIX.join() ? undefined : transform,
  };
}

function parseArtwork(svg) {
  const matrices = [IDENTITY_MATRIX];
  const paths = [];
  let potIndex;
  for (const [, closingSlash, tag, source] of svg.matchAll(/<(\/?)(\w+)([^>]*)>/g)) {
    const attributes = Object.fromEntries(
      [...source.matchAll(/([\w-]+)="([^"]*)"/g)].map((match) => match.slice(1)),
    );
    const matrix = applyTransform(matrices.at(-1), attributes.transform);
    if (closingSlash) {
      matrices.pop();
    } else if (tag === 'svg' || tag === 'g') {
      matrices.push(matrix);
    } else {
      potIndex = tag === 'rect' ? paths.length - POT_PATH_COUNT : potIndex;
      paths.push(createPath(tag, attributes, matrix));
    }
  }
  return {
    ground: paths.slice(0, GROUND_SHAPE_COUNT),
    foliage: paths.slice(GROUND_SHAPE_COUNT, potIndex),
    pot: paths.slice(potIndex),
  };
}

const entries = readdirSync(SOURCE_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.svg'))
  .sort()
  .map((fileName) => {
    const artwork = parseArtwork(readFileSync(new URL(fileName, SOURCE_DIRECTORY), 'utf8'));
    return `  '${fileName.replace('.svg', '')}': ${JSON.stringify(artwork)},\n`;
  });

writeFileSync(
  OUTPUT_FILE,
  `// Generated from assets/plants by \`npm run generate:plants\`. Do not edit.
import type { PlantArtwork, PlantArtworkName } from './plantTypes';

// prettier-ignore
export const PLANT_ARTWORK: Record<PlantArtworkName, PlantArtwork> = {
${entries.join('')}};
`,
);
