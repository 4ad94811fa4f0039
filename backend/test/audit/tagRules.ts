/** A second, plain reading of the common tags. A value that it cannot read sets no limit. */

const UNIT_FACTORS = { '': 1, m: 1, t: 1, kg: 0.001, st: 0.90718474, lbs: 0.00045359237 };
const VEHICLE_FIELDS = {
  maxheight: 'heightM',
  maxwidth: 'widthM',
  maxlength: 'lengthM',
  maxweight: 'grossMassT',
  maxweightrating: 'grossMassT',
  maxaxleload: 'maxAxleLoadT',
};
const LOCAL_ACCESS =
  /^(destination|delivery|local|private|customers|permit|residents|discouraged)$/;
const DRIVEWAY = /^(driveway|parking_aisle|drive-through)$/;

function parseLimit(text = '') {
  const imperial = /^(\d+)' ?(?:(\d+)")?$/.exec(text);
  if (imperial) {
    return 0.3048 * Number(imperial[1]) + 0.0254 * Number(imperial[2] ?? 0);
  }
  const metric = /^(\d+(?:\.\d+)?) ?(m|t|kg|st|lbs|)$/.exec(text);
  return metric && Number(metric[1]) > 0 ? Number(metric[1]) * UNIT_FACTORS[metric[2]] : null;
}

export function exceedsLimit(vehicle, field, limit) {
  const margin = field === 'heightM' ? 0.1 : 0;
  return limit != null && vehicle[field] + margin > limit + 1e-9;
}

function getAccess(tags) {
  return tags.hgv ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access;
}

/** The reason why a way or node is closed to the vehicle, or null. */
export function findTagViolation(tags, vehicle, isForward) {
  const suffixes = ['', ':physical', ':hgv', isForward ? ':forward' : ':backward'];
  for (const [baseKey, field] of Object.entries(VEHICLE_FIELDS)) {
    const suffix = suffixes.find(item =>
      exceedsLimit(vehicle, field, parseLimit(tags[baseKey + item])),
    );
    if (suffix !== undefined) {
      return baseKey + suffix;
    }
  }
  const closures = {
    access: getAccess(tags) === 'no',
    barrier: ['bollard', 'block'].includes(tags.barrier) && getAccess(tags) === undefined,
    below_default: tags.maxheight === 'below_default',
    hazmat: tags.hazmat === 'no' && vehicle.dgClass !== null,
    ford: tags.ford === 'yes' && vehicle.handling === 'low_clearance',
  };
  return Object.keys(closures).find(reason => closures[reason]) ?? null;
}

export function isDirectionAllowed(tags, isForward) {
  const isImplied = tags.junction === 'roundabout' || tags.highway === 'motorway';
  const oneWay = tags.oneway ?? (isImplied ? 'yes' : 'no');
  return oneWay !== 'reversible' && oneWay !== (isForward ? '-1' : 'yes');
}

export function isLocalAccess(tags) {
  const access = getAccess(tags);
  return access === undefined
    ? tags.highway === 'track' || DRIVEWAY.test(tags.service) || tags.locked === 'yes'
    : LOCAL_ACCESS.test(access);
}
