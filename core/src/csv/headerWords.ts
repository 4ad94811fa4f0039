// The vocabulary of column headers. Every entry is lowercase, without punctuation.
import type { ColumnRole } from '../schemas/structureImport.ts';

function toWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Whole headers without their spaces and `FILLER_WORDS`. An earlier one is preferred. */
export const HEADER_SYNONYMS: [ColumnRole, ReadonlySet<string>][] = [
  [
    'name',
    toWordSet(`name structurename bridgename assetname colloquialname commonname sitename structure
      bridge title label description site location roadname streetname road street`),
  ],
  [
    'externalId',
    toWordSet(`agencyid externalid bsn structureid idstructure structurenumber structureno bridgeid
      bridgenumber bridgeno assetid assetnumber assetno agencyref id ref reference`),
  ],
  ['kind', toWordSet('kind structurekind structuretype type assettype category')],
  ['lat', toWordSet('latitude lat y pointy')],
  ['lon', toWordSet('longitude lon long lng longit x pointx')],
  ['coordinates', toWordSet('latlon latlong latlng latitudelongitude coordinates coords gps')],
  ['easting', toWordSet('easting eastings east e nztme nztmx')],
  ['northing', toWordSet('northing northings north n nztmn nztmy')],
  [
    'restricted',
    toWordSet('restricted isrestricted restriction closed isclosed prohibited banned donotcross'),
  ],
  ['riskLevel', toWordSet('risklevel risk highrisk ishighrisk riskrating riskgrade')],
  ['appliesTo', toWordSet('appliesto applies onunder onorunder overunder overorunder')],
];

export const FILLER_WORDS = toWordSet(`wgs wgs84 gda gda94 gda2020 nzgd nzgd2000 nztm nztm2000 gps
  decimal deg degrees dd dms coord coordinate yes no 1`);

export const HEIGHT_WORDS = toWordSet(`height heights ht hgt clearance clearances clr headroom
  maxheight heightlimit underclearance minclearance verticalclearance`);

export const MASS_WORDS = toWordSet(`mass weight wt load gross gvm gcm gvw tonnage maxmass maxweight
  maxload masslimit weightlimit loadlimit`);

/** Limits that a structure has no field for. */
export const OTHER_LIMIT_WORDS = toWordSet(`axle axles axleload maxaxleload tandem speed maxspeed
  maxwidth maxlength`);

/** These describe the structure itself, unless the header also has one of `LIMIT_WORDS`. */
export const DIMENSION_WORDS = toWordSet('width length horizontal horiz lateral');

export const LIMIT_WORDS = toWordSet(`limit limits max maximum restriction restrictions restricted
  capacity cap posted posting clearance allowed allowable permitted`);

/** These leave the meaning of a height or mass header as it is. */
export const QUALIFIER_WORDS = toWordSet(`min minimum lowest vertical vert overhead under signed
  sign signposted measured actual legal safe rated rating vehicle truck total bridge structure info
  value lane nb sb eb wb northbound southbound eastbound westbound left right centre center and
  short us metric 1 2 3 4`);

export const UNIT_WORDS = toWordSet('unit units uom');

/** A header with one of these holds no limit, whatever else it says. */
export const METADATA_WORDS = toWordSet('date year source accuracy');

/** Measures of the site, which limit no vehicle. */
export const SITE_WORDS = toWordSet('span spans distance chainage offset elevation altitude depth');

/** Finds a limit in words that are run together or misspelled, as in "GROSSMASS" or "Hieght". */
export const LIMIT_FRAGMENT =
  /[hw](ei|ie)gh?t|hight|hgt|clear|cleran|clr|^vert|mass|tonn|limit|restrict|^max|^load/;
