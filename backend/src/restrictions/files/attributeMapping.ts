/** Reads access, heights and dangerous-goods bans from attributes, refusing whatever is unclear. */
import { parseLength, parseLengthUnit, type Region } from '@spanwise/core';
import type { NetworkFeature } from '../networks/networkData.ts';
import { includesValue, type AttributeTable } from './attributeTable.ts';
import type { FileFeature } from './fileLayer.ts';
import { NetworkFileError, quoteValues } from './networkFileError.ts';
import type { NetworkFileOptions } from './options.ts';

/** NHVR files hold restricted roads beside approved ones, told apart by this field. */
const NHVR_ACCESS_FIELD = 'access_code';
/** Agencies write zero, a negative figure or a run of nines where there is no clearance. */
const BLANK_HEIGHT = /^(|0+(\.0+)?|-[\d.]+|99+(\.9+)?)$/;
/** Outside this range a figure is most likely in another unit. */
const PLAUSIBLE_HEIGHT_M = { min: 1, max: 30 };
const FALSE_VALUES = ['', 'false', 'f', 'no', 'n', '0'];

type Reader<Value> = (feature: FileFeature) => Value;
type Access = NetworkFeature['access'];

export interface MappingInput {
  table: AttributeTable;
  /** The features that pass the filter. */
  features: readonly FileFeature[];
  options: NetworkFileOptions;
  region: Region;
}

/** A field named as in the API needs no option, so that its bans cannot be overlooked. */
function createFlagReader(table: AttributeTable, field: string): Reader<boolean> {
  const readValue = table.findField(field);
  return feature => readValue !== null && !includesValue(FALSE_VALUES, readValue(feature));
}

function getUniformAccess(options: NetworkFileOptions): Access {
  if (options.approve || options.ban || options.ignore) {
    throw new NetworkFileError('--approve, --ban and --ignore need --access-field.');
  }
  const isBanList = options['ban-all'] || options['all-roads-except'];
  if (isBanList && options['limits-only']) {
    throw new NetworkFileError('--limits-only cannot be combined with a list of bans.');
  }
  if (isBanList) {
    return 'prohibited';
  }
  return options['limits-only'] ? 'none' : 'approved';
}

function createAccessReader({ table, features, options }: MappingInput): Reader<Access> {
  const field = options['access-field'] ?? NHVR_ACCESS_FIELD;
  const readValue = options['access-field'] ? table.requireField(field) : table.findField(field);
  if (!readValue || options['ban-all'] || options['limits-only']) {
    const access = getUniformAccess(options);
    return () => access;
  }
  const { approve = [], ban = [], ignore = [] } = options;
  const unmapped = [...new Set(features.map(readValue))].filter(
    value => !includesValue([...approve, ...ban, ...ignore], value),
  );
  if (unmapped.length > 0) {
    throw new NetworkFileError(
      `Its ${field} field can mark restricted roads as well as approved ones. ` +
        `Map each of these values with --approve, --ban or --ignore: ${quoteValues(unmapped)}.`,
    );
  }
  return feature => {
    if (includesValue(ban, readValue(feature))) {
      return 'prohibited';
    }
    return includesValue(approve, readValue(feature)) ? 'approved' : 'none';
  };
}

function createHeightReader({ table, options, region }: MappingInput): Reader<number | null> {
  const field = options['height-field'];
  const readValue = field ? table.requireField(field) : table.findField('maxHeightM');
  if (!readValue) {
    return () => null;
  }
  const unit = parseLengthUnit(options['height-unit'] ?? (field && region === 'US' ? '' : 'm'));
  if (!unit) {
    throw new NetworkFileError('Set --height-unit to m, cm, mm, ft or in.');
  }
  return feature => {
    const text = readValue(feature);
    if (BLANK_HEIGHT.test(text) || includesValue(options['height-blank'], text)) {
      return null;
    }
    const heightM = parseLength(text, unit)?.value;
    if (!heightM || heightM < PLAUSIBLE_HEIGHT_M.min || heightM > PLAUSIBLE_HEIGHT_M.max) {
      throw new NetworkFileError(
        `${JSON.stringify(text)} is not a clearance in ${unit}. ` +
          'Correct it, set --height-unit, or list it with --height-blank.',
      );
    }
    return heightM;
  };
}

function createDangerousGoodsReader({ table, features, options }: MappingInput): Reader<boolean> {
  const { 'dg-field': field, 'dg-ban': banValues, 'dg-ban-all': bansAll } = options;
  if (bansAll) {
    return () => true;
  }
  if (!field && !banValues) {
    return createFlagReader(table, 'dgProhibited');
  }
  if (!field) {
    throw new NetworkFileError('--dg-ban needs --dg-field.');
  }
  const readValue = table.requireField(field);
  const values = [...new Set(features.map(readValue))];
  if (!banValues?.every(value => includesValue(values, value.trim()))) {
    throw new NetworkFileError(`--dg-ban must name values of ${field}: ${quoteValues(values)}.`);
  }
  return feature => includesValue(banValues, readValue(feature));
}

function createNameReader({ table, options }: MappingInput): Reader<string | null> {
  const readValue = options['name-field']
    ? table.requireField(options['name-field'])
    : (table.findField('road_name') ?? table.findField('name'));
  return feature => readValue?.(feature) || null;
}

export function createAttributeMapping(
  input: MappingInput,
): Reader<Omit<NetworkFeature, 'polyline'>> {
  const readName = createNameReader(input);
  const readAccess = createAccessReader(input);
  const isProhibited = createFlagReader(input.table, 'prohibited');
  const readHeight = createHeightReader(input);
  const readDangerousGoods = createDangerousGoodsReader(input);
  return feature => ({
    name: readName(feature),
    access: isProhibited(feature) ? 'prohibited' : readAccess(feature),
    maxHeightM: readHeight(feature),
    dgProhibited: readDangerousGoods(feature),
  });
}
