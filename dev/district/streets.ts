import { randomLcg } from 'd3-random';
import { COAST, MOTORWAY, RAILWAY, RIVER, ROUNDABOUTS_KM, SUBURBS, type Suburb } from './layout';
import {
  fromKilometers,
  getCentroid,
  isInsideOutline,
  isNearAny,
  splitLine,
  type Line,
  type Point,
} from './plane';

const BLOCK_SIZE_M = 210;
const STREET_STEP_M = 70;
const GRID_RADIUS_M = 4800;
/** The share of a street's steps at which it is interrupted, which leaves cul-de-sacs. */
const GAP_PROBABILITY = 0.05;
const OBSTACLE_MARGIN_M = 150;

const NAME_STEMS = [
  'Kauri Rimu Mataī Rātā Miro Tawa Nīkau Mānuka Ponga Karaka Hīnau Pūriri Ngaio Harakeke Beech',
  'Heron Petrel Gannet Tern Godwit Kea Kākā Weka Fantail Bellbird Plover Dotterel Albatross Teal',
  'Anchor Beacon Capstan Compass Galley Keel Lantern Mariner Pilot Rudder Schooner Spinnaker Tide',
  'Basalt Flint Granite Pumice Quartz Slate Orchard Meadow Market Foundry Cooper Chapel School',
].flatMap(names => names.split(' '));
const NAME_SUFFIXES = ['Street', 'Avenue', 'Crescent', 'Terrace', 'Drive', 'Lane'];

const OBSTACLES = [
  ...RIVER,
  ...COAST,
  ...RAILWAY,
  ...MOTORWAY,
  ...ROUNDABOUTS_KM.map(fromKilometers),
];

function getStreetName(streetIndex: number): string {
  const stem = NAME_STEMS[streetIndex % NAME_STEMS.length];
  return `${stem} ${NAME_SUFFIXES[streetIndex % NAME_SUFFIXES.length]}`;
}

function createSuburbGrid({ outline, rotationDeg }: Suburb): Line[] {
  const [centerX, centerY] = getCentroid(outline);
  const angle = (rotationDeg * Math.PI) / 180;

  /** Warps and rotates the square grid, so that its streets curve. */
  function transformPoint(gridX: number, gridY: number): Point {
    const x = gridX + 90 * Math.sin(gridY / 420 + gridX / 1300 + centerX);
    const y = gridY + 90 * Math.sin(gridX / 500 - gridY / 1100 + centerY);
    return [
      centerX + x * Math.cos(angle) - y * Math.sin(angle),
      centerY + x * Math.sin(angle) + y * Math.cos(angle),
    ];
  }

  const gridLines: Point[][] = [];
  for (let offsetM = -GRID_RADIUS_M; offsetM < GRID_RADIUS_M; offsetM += BLOCK_SIZE_M) {
    const row: Point[] = [];
    const column: Point[] = [];
    for (
      let alongM = -GRID_RADIUS_M + STREET_STEP_M / 2;
      alongM < GRID_RADIUS_M;
      alongM += STREET_STEP_M
    ) {
      row.push(transformPoint(alongM, offsetM));
      column.push(transformPoint(offsetM, alongM));
    }
    gridLines.push(row, column);
  }
  return gridLines.flatMap(points =>
    splitLine({ points, tags: {} }, midpoint => (isInsideOutline(midpoint, outline) ? {} : null)),
  );
}

export function createStreets(): Line[] {
  const getRandom = randomLcg(0.42);
  const isOmitted = (midpoint: Point) =>
    getRandom() < GAP_PROBABILITY || isNearAny(midpoint, OBSTACLES, OBSTACLE_MARGIN_M);
  return SUBURBS.flatMap(createSuburbGrid).flatMap(({ points }, streetIndex) => {
    const tags = { highway: 'residential', name: getStreetName(streetIndex), maxspeed: '50' };
    return splitLine({ points, tags }, midpoint => (isOmitted(midpoint) ? null : {}));
  });
}
