import {
  decodePolyline,
  formatCalendarDay,
  formatDimension,
  formatDistance,
  formatMass,
  formatSpeed,
  measureLine,
  type AxleGroup,
  type Collection,
  type Handling,
  type PermitCondition,
  type UnitSystem,
  type VehicleType,
} from '@spanwise/core';
import isDeepEqual from 'fast-deep-equal';
import { i18n } from '../../i18n';
import type { offline } from '../../i18n/en';
import {
  formatCondition,
  formatNetwork,
  formatRegion,
  formatStructureKind,
} from '../../shared/wording';
import { getRecordName, type FieldValues } from '../../store/edits/edit';
import type { RecordMaps } from '../../store/fleetData/snapshot';

const MAX_LISTED_ITEMS = 5;

type FieldName = keyof typeof offline.fields;
type Choice = keyof typeof offline.values.choices;
/** Formats a value that is not null, or one item of a list. */
type Formatter = (value: never) => string;

export interface FieldComparison {
  name: string;
  label: string;
  /** The formatted value in each of the two versions. */
  texts: [string, string];
}

function formatChoice(choice: Choice): string {
  return i18n.t(`offline:values.choices.${choice}`);
}

function formatPlainValue(value: string | number | boolean): string {
  return typeof value === 'boolean' ? i18n.t(`offline:values.${value}`) : String(value);
}

function createFormatters(
  units: UnitSystem,
  records: RecordMaps,
): Partial<Record<FieldName, Formatter>> {
  function formatReference(collection: Collection, id: string): string {
    const record = records[collection].get(id);
    return record ? getRecordName(collection, record) : i18n.t('offline:values.unknownRecord');
  }
  const formatVehicleDimension = (meters: number) => formatDimension(meters, units, 'vehicle');
  const formatVehicleMass = (tonnes: number) => formatMass(tonnes, units, 'vehicle');
  return {
    heightM: formatVehicleDimension,
    widthM: formatVehicleDimension,
    lengthM: formatVehicleDimension,
    grossMassT: formatVehicleMass,
    maxAxleLoadT: formatVehicleMass,
    maxHeightM: (meters: number) => formatDimension(meters, units, 'limit'),
    maxMassT: (tonnes: number) => formatMass(tonnes, units, 'limit'),
    speedLimitKmh: (speedKmh: number) => formatSpeed(speedKmh, units),
    axleGroups: ({ axleCount, massT }: AxleGroup) =>
      i18n.t('offline:values.axleGroup', { axleCount, mass: formatVehicleMass(massT) }),
    polyline: (line: string) => formatDistance(measureLine(decodePolyline(line)).lengthM, units),
    validFrom: formatCalendarDay,
    validTo: formatCalendarDay,
    kind: formatStructureKind,
    region: formatRegion,
    regionsEnabled: formatRegion,
    network: formatNetwork,
    networks: formatNetwork,
    type: (type: VehicleType) => i18n.t(`vehicles:types.${type}`),
    handling: (handling: Handling) => i18n.t(`vehicles:handling.${handling}.title`),
    role: formatChoice,
    riskLevel: formatChoice,
    appliesTo: formatChoice,
    vehicleId: (id: string) => formatReference('vehicles', id),
    permitId: (id: string) => formatReference('permits', id),
    assignedMemberIds: (id: string) => formatReference('members', id),
    excludedStructureIds: (id: string) => formatReference('structures', id),
    conditions: (condition: PermitCondition) =>
      `${formatReference('structures', condition.structureId)}: ${formatCondition(condition, units)}`,
  };
}

/** Items that `otherItems` lacks come first, so that a shortened list still shows the difference. */
function formatList(items: unknown[], otherItems: unknown[], formatItem: Formatter): string {
  const otherKeys = new Set(otherItems.map(item => JSON.stringify(item)));
  const isShared = (item: unknown) => otherKeys.has(JSON.stringify(item));
  const ordered = [...items.filter(item => !isShared(item)), ...items.filter(isShared)];
  const lines = ordered.slice(0, MAX_LISTED_ITEMS).map(item => formatItem(item as never));
  if (items.length > lines.length) {
    lines.push(i18n.t('offline:values.more', { count: items.length - lines.length }));
  }
  return lines.join(';\n');
}

function formatValue(value: unknown, otherValue: unknown, formatItem: Formatter): string {
  const toList = (item: unknown) => [item ?? []].flat();
  return (
    formatList(toList(value), toList(otherValue), formatItem) || i18n.t('offline:values.empty')
  );
}

/** Lists the editable fields of `second` that have another value in `first`. */
export function compareFields(
  first: FieldValues,
  second: FieldValues,
  units: UnitSystem,
  records: RecordMaps,
): FieldComparison[] {
  const formatters = createFormatters(units, records);
  const names = Object.keys(second).filter(
    (name): name is FieldName =>
      i18n.exists(`offline:fields.${name}`) && !isDeepEqual(first[name], second[name]),
  );
  return names.map(name => {
    const formatItem = formatters[name] ?? formatPlainValue;
    return {
      name,
      label: i18n.t(`offline:fields.${name}`),
      texts: [
        formatValue(first[name], second[name], formatItem),
        formatValue(second[name], first[name], formatItem),
      ],
    };
  });
}
